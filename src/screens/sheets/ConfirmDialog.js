import { ChoiceDialog } from '../../components/ChoiceDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useWording } from '../../i18n/useWording.js';

/** Asks before something that cannot be undone. It stays open to show a failure. */
export function ConfirmDialog({ title, text, label = title, afterFailure = '', onConfirm, onClose }) {
  const { t, problem } = useWording();
  const { run, busy, error } = useAction(() => onConfirm().then(onClose));
  const choices = [
    { label, kind: 'danger', busy, onPress: run },
    { label: t('common.cancel'), onPress: onClose },
  ];
  return (
    <ChoiceDialog
      title={title}
      text={text}
      problem={error && `${problem(error)} ${afterFailure}`}
      choices={choices}
      onDismiss={onClose}
    />
  );
}
