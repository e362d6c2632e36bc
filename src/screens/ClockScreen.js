import { Loaded } from '../components/Loaded.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SyncBadge } from '../components/SyncBadge.js';
import { useLocationNotice } from '../hooks/useLocationNotice.js';
import { useBadge } from '../hooks/useSyncStatus.js';
import { useToday } from '../hooks/useTime.js';
import { useRead } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { ClockFace } from './clock/ClockFace.js';
import { AccountNotices } from './parts/AccountNotices.js';

// Apart from the screen, so that syncing redraws nothing else.
const LiveBadge = ({ onPress }) => <SyncBadge {...useBadge()} onPress={onPress} />;

export function ClockScreen({ navigation }) {
  const { t, date } = useWording();
  const today = useToday();
  const query = useRead(['clock', today], ({ clock }) => clock.read(today));
  const locationNotice = useLocationNotice();
  return (
    <Screen
      inTabs
      title={date(today, 'day')}
      corner={<LiveBadge onPress={() => navigation.navigate('Sync')} />}
    >
      <AccountNotices />
      {locationNotice.visible && (
        <Notice
          tone="info"
          text={t('clock.locationDenied')}
          actions={[{ label: t('common.ok'), onPress: locationNotice.dismiss }]}
        />
      )}
      <Loaded query={query}>{(clock) => <ClockFace {...clock} today={today} />}</Loaded>
    </Screen>
  );
}
