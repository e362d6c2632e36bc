import { useController } from 'react-hook-form';
import { useWording } from '../i18n/useWording.js';
import { Choices } from './Choices.js';
import { TextField } from './TextField.js';

/** The reason for a correction, typed or taken from the `common` ones. */
export function ReasonField({ control, common }) {
  const { t } = useWording();
  const { field } = useController({ control, name: 'reason' });
  const options = common
    .map((key) => t(`correction.reasons.${key}`))
    .map((label) => ({ value: label, label }));
  return (
    <>
      <TextField control={control} name="reason" label={t('correction.reason')} />
      <Choices
        label={t('correction.suggestions')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
