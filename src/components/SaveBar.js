import { ScrollView } from 'react-native';
import { useWording } from '../i18n/useWording.js';
import { ActionButton } from './ActionButton.js';
import { Notice } from './Notice.js';

/** A form's main button, under the reason why the last try failed. A long reason scrolls; the button stays. */
export function SaveBar({
  action: { run, busy, error, invalid },
  label,
  icon = 'check',
  kind = 'main',
  fallback,
}) {
  const { t, problem } = useWording();
  return (
    <>
      {(error || invalid) && (
        <ScrollView>
          <Notice tone="problem" text={error ? problem(error, fallback) : t('common.checkFields')} />
        </ScrollView>
      )}
      <ActionButton kind={kind} icon={icon} label={label ?? t('common.save')} busy={busy} onPress={run} />
    </>
  );
}
