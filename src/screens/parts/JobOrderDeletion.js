import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';
import { ConfirmDialog } from '../sheets/ConfirmDialog.js';
import { DeletionSheet } from '../sheets/DeletionSheet.js';

/** The delete button. It says what goes with the job order, and asks for a reason if shifts do. */
export function JobOrderDeletion({ jobOrderId, run, onDeleted }) {
  const { t } = useWording();
  const { jobOrders } = useTimebook();
  const [loss, setLoss] = useState(null);
  const title = t('jobOrders.remove');
  const close = () => setLoss(null);
  const remove = (reason) => jobOrders.remove(jobOrderId, reason).then(onDeleted);
  const warning =
    loss &&
    t('jobOrders.removeWarning', {
      shifts: t('counts.shifts', { count: loss.shifts }),
      paystubs: t('counts.paystubs', { count: loss.paystubs }),
    });
  return (
    <>
      <ActionButton
        kind="danger"
        icon="delete-outline"
        label={title}
        onPress={() => run(() => jobOrders.previewRemoval(jobOrderId).then(setLoss))}
      />
      {loss?.shifts > 0 && (
        <DeletionSheet title={title} warning={warning} onDelete={remove} onClose={close} />
      )}
      {loss?.shifts === 0 && (
        <ConfirmDialog title={title} text={warning} onConfirm={remove} onClose={close} />
      )}
    </>
  );
}
