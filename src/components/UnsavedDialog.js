import { useWording } from '../i18n/useWording.js';
import { ChoiceDialog } from './ChoiceDialog.js';

export function UnsavedDialog({ onStay, onLeave }) {
  const { t } = useWording();
  const choices = [
    { label: t('unsaved.stay'), kind: 'main', onPress: onStay },
    { label: t('unsaved.leave'), kind: 'danger', onPress: onLeave },
  ];
  return <ChoiceDialog title={t('unsaved.title')} choices={choices} onDismiss={onStay} />;
}
