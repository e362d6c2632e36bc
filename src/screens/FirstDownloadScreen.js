import { DownloadProgress } from '../components/DownloadProgress.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import { useTimebook } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';

/** Shown until a job order has come, or it is known that there is none. Losing signal never traps the worker here. */
export function FirstDownloadScreen({ onSkip }) {
  const { t, problem } = useWording();
  const { sync } = useTimebook();
  const { download, connected, failure, pause } = useSyncStatus();
  const actions = [
    { label: t('common.retry'), onPress: sync.syncNow },
    { label: t('sync.skipDownload'), onPress: onSkip },
  ];
  return (
    <Screen title={t('appName')}>
      <DownloadProgress download={download} />
      {(!connected || failure || pause) && (
        <Notice text={problem({ code: failure ?? 'network' }, 'server_error')} actions={actions} />
      )}
    </Screen>
  );
}
