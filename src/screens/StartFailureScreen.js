import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { useAction } from '../hooks/useAction.js';
import { useWording } from '../i18n/useWording.js';

export function StartFailureScreen({ error, onRetry }) {
  const { t, problem } = useWording();
  const retry = useAction(onRetry);
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="alert-circle-outline"
        text={problem(error, 'read_failed')}
        action={{ label: t('common.retry'), busy: retry.busy, onPress: retry.run }}
      />
    </Screen>
  );
}
