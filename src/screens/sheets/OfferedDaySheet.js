import { offeredDayForm } from '../../../core/forms.js';
import { ActionButton } from '../../components/ActionButton.js';
import { SaveBar } from '../../components/SaveBar.js';
import { Sheet } from '../../components/Sheet.js';
import { NumberField, TextField } from '../../components/TextField.js';
import { asTyped, useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';

export function OfferedDaySheet({ jobOrder, day, onSeeShifts, onClose }) {
  const words = useWording();
  const { t } = words;
  const { days } = useTimebook();
  const { control, isDirty, save, runInstead } = useSchemaForm(
    offeredDayForm,
    asTyped(day, ['offeredHours', 'note']),
    (values) => days.override(jobOrder.id, day.date, values).then(onClose),
  );
  const reset = () => runInstead(() => days.reset(jobOrder.id, day.date).then(onClose));
  return (
    <Sheet
      title={words.date(day.date, 'long')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaveBar action={save} />}
    >
      <NumberField
        control={control}
        name="offeredHours"
        label={t('days.offeredHours')}
        hint={t('days.defaultHint', { hours: words.hours(jobOrder.defaultOfferedHoursPerDay) })}
      />
      <TextField control={control} name="note" label={t('days.note')} hint={t('common.optional')} />
      {day.isOverride && <ActionButton icon="restore" label={t('days.reset')} onPress={reset} />}
      {!isDirty && <ActionButton icon="clock-outline" label={t('days.seeShifts')} onPress={onSeeShifts} />}
    </Sheet>
  );
}
