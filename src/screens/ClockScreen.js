import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SyncBadge } from '../components/SyncBadge.js';
import { useLocationNotice } from '../hooks/useLocationNotice.js';
import { useBadge } from '../hooks/useSyncStatus.js';
import { useToday } from '../hooks/useTime.js';
import { useWording } from '../i18n/useWording.js';
import { ClockFace } from './clock/ClockFace.js';
import { TodayRecord } from './clock/TodayRecord.js';
import { WeekCard } from './clock/WeekCard.js';
import { AccountNotices } from './parts/AccountNotices.js';

// Each part of this screen reads for itself, so that a punch or a sync redraws only what it changes.
const LiveBadge = ({ onPress }) => <SyncBadge {...useBadge()} onPress={onPress} />;

export function ClockScreen({ navigation }) {
  const { t, date } = useWording();
  const today = useToday();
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
      <ClockFace today={today} />
      <TodayRecord today={today} />
      <WeekCard today={today} />
    </Screen>
  );
}
