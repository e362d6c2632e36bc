import { ActionButton } from '../components/ActionButton.js';
import { DownloadProgress } from '../components/DownloadProgress.js';
import { ListRow } from '../components/ListRow.js';
import { Loaded } from '../components/Loaded.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { Quiet } from '../components/Typography.js';
import { useSyncDetails, useSyncStatus } from '../hooks/useSyncStatus.js';
import { useTimebook } from '../hooks/useTimebook.js';
import { joined } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { AccountNotices } from './parts/AccountNotices.js';

const toShift = ({ id, shiftId = id }) => ['Shift', { shiftId }];
const toJobOrder = ({ id, jobOrderId = id }) => ['JobOrder', { jobOrderId }];

/** Where each kind of refused record can be corrected. */
const ROUTES = {
  shift: toShift,
  break: toShift,
  unitEntry: toShift,
  jobOrder: toJobOrder,
  unitRate: toJobOrder,
  paystub: ({ id }) => ['Paystub', { paystubId: id }],
};

function RefusedItem({ item: { entity, payload, refusalCode, lastError }, navigation }) {
  const words = useWording();
  const when = payload.clockIn ?? payload.start ?? payload.date ?? payload.periodEnd ?? payload.updatedAt;
  const route = ROUTES[entity]?.(payload);
  return (
    <ListRow
      icon="alert-circle-outline"
      title={joined(words.t(`sync.entities.${entity}`), words.date(when.slice(0, 10)))}
      detail={`${words.problem({ code: refusalCode, details: payload }, 'item_refused')} (${lastError})`}
      onPress={route && (() => navigation.navigate(...route))}
    />
  );
}

export function SyncScreen({ navigation }) {
  const { t, problem, moment } = useWording();
  const { sync } = useTimebook();
  const { connected, syncing, failure, download, lastSyncedAt } = useSyncStatus();
  const { query, unsent } = useSyncDetails();
  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      footer={
        <ActionButton kind="main" icon="sync" label={t('sync.now')} busy={syncing} onPress={sync.syncNow} />
      }
    >
      <AccountNotices />
      {!connected && <Notice tone="info" text={t('sync.noSignal')} />}
      {connected && failure && (
        <Notice text={`${problem({ code: failure }, 'server_error')} ${t('sync.willRetry')}`} />
      )}
      {download && <DownloadProgress download={download} />}
      <Loaded query={query}>
        {({ shifts, paystubs, refusedItems }) => (
          <>
            <SectionCard>
              <ListRow
                icon="cellphone-check"
                title={t('sync.safe')}
                detail={t('sync.safeText', {
                  shifts: t('counts.shifts', { count: shifts }),
                  paystubs: t('counts.paystubs', { count: paystubs }),
                })}
              />
              <ListRow
                icon="tray-arrow-up"
                title={t('sync.waiting')}
                detail={unsent ? `${unsent} ${t('sync.whileOpen')}` : t('sync.changes.zero')}
              />
              <ListRow
                icon="cloud-check-outline"
                title={t('sync.last')}
                detail={lastSyncedAt ? moment(lastSyncedAt) : t('sync.never')}
              />
            </SectionCard>
            {refusedItems.length > 0 && (
              <SectionCard title={t('sync.refused')}>
                <Quiet>{t('sync.refusedText')}</Quiet>
                {refusedItems.map((item) => (
                  <RefusedItem key={item.id} item={item} navigation={navigation} />
                ))}
              </SectionCard>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
