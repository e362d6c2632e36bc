import { useController } from 'react-hook-form';
import { unitEntryForm } from '../../../core/forms.js';
import { ActionButton } from '../../components/ActionButton.js';
import { Choices } from '../../components/Choices.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { ReasonField } from '../../components/ReasonField.js';
import { SaveBar } from '../../components/SaveBar.js';
import { Sheet } from '../../components/Sheet.js';
import { NumberField } from '../../components/TextField.js';
import { asTyped, useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { joined, unitPrice } from '../../i18n/phrases.js';
import { useWording } from '../../i18n/useWording.js';

export function UnitEntrySheet({ shift, entry, unitRates, onClose }) {
  const words = useWording();
  const { t } = words;
  const { shifts } = useTimebook();
  const rates = unitRates.filter((rate) => (entry ? rate.id === entry.unitRateId : !rate.deleted));
  const startingValues = {
    unitRateId: entry?.unitRateId ?? (rates.length === 1 ? rates[0].id : ''),
    ...asTyped(entry, ['quantity', 'reason']),
  };
  const write = (edit, reason) =>
    shifts.saveUnits(shift.id, { id: entry?.id, ...edit }, reason).then(onClose);
  const { control, getValues, isDirty, save, runInstead } = useSchemaForm(
    unitEntryForm,
    startingValues,
    ({ reason, ...edit }) => write(edit, reason),
  );
  const { field, fieldState } = useController({ control, name: 'unitRateId' });
  const options = rates.map((rate) => ({ value: rate.id, label: joined(rate.name, unitPrice(words, rate)) }));

  return (
    <Sheet
      title={t(entry ? 'units.correct' : 'units.add')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaveBar action={save} />}
    >
      <FieldFrame label={t('units.rate')} error={fieldState.error && t('problems.bad_id')}>
        <Choices label={t('units.rate')} options={options} value={field.value} onChange={field.onChange} />
      </FieldFrame>
      <NumberField control={control} name="quantity" label={t('units.quantity')} />
      {entry && shift.clockOut && <ReasonField control={control} common={['miscounted', 'twice']} />}
      {entry && (
        <ActionButton
          kind="danger"
          icon="delete-outline"
          label={t('units.remove')}
          onPress={() => runInstead(() => write({ deleted: true }, getValues('reason')))}
        />
      )}
    </Sheet>
  );
}
