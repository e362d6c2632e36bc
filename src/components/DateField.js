import { useController } from 'react-hook-form';
import { useWording } from '../i18n/useWording.js';
import { FieldFrame } from './FieldFrame.js';
import { Picker } from './Picker';

export function DateField({ control, name, label }) {
  const { problem } = useWording();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame half label={label} error={error && problem({ code: error.message })}>
      <Picker mode="date" label={label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
