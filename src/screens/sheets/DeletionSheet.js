import { reasonForm } from '../../../core/forms.js';
import { ReasonField } from '../../components/ReasonField.js';
import { SaveBar } from '../../components/SaveBar.js';
import { Sheet } from '../../components/Sheet.js';
import { Body } from '../../components/Typography.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';

/** Asks for the reason that deleting shifts needs. */
export function DeletionSheet({ title, warning, onDelete, onClose }) {
  const { control, isDirty, save } = useSchemaForm(reasonForm, { reason: '' }, async ({ reason }) => {
    await onDelete(reason);
    onClose();
  });
  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaveBar action={save} kind="danger" icon="delete-outline" label={title} />}
    >
      <Body>{warning}</Body>
      <ReasonField control={control} common={['mistake', 'twice']} />
    </Sheet>
  );
}

export function ShiftDeletionSheet({ shift, onClose }) {
  const { t } = useWording();
  const { shifts } = useTimebook();
  return (
    <DeletionSheet
      title={t('shift.remove')}
      warning={t('shift.removeWarning')}
      onDelete={(reason) => shifts.remove(shift.id, reason)}
      onClose={onClose}
    />
  );
}
