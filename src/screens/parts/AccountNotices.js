import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Notice } from '../../components/Notice.js';
import { useAccount, useHasEarlierRecords } from '../../hooks/useAccount.js';
import { useAction } from '../../hooks/useAction.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWording } from '../../i18n/useWording.js';
import { ConfirmDialog } from '../sheets/ConfirmDialog.js';

/** What the worker must decide before syncing can go on. */
export const AccountNotices = memo(function AccountNotices() {
  const { t, problem } = useWording();
  const navigation = useNavigation();
  const account = useAccount();
  const pause = useSyncStatus((status) => status.pause);
  const hasEarlierRecords = useHasEarlierRecords();
  const bring = useAction(account.bringEarlierRecords);
  const [clearing, setClearing] = useState(false);
  return (
    <>
      {pause === 'signIn' && (
        <Notice
          text={t('sync.signInAgain')}
          actions={[{ label: t('signIn.submit'), onPress: () => navigation.navigate('SignIn') }]}
        />
      )}
      {pause === 'accountDeleted' && (
        <Notice
          tone="problem"
          text={t('sync.accountDeleted')}
          actions={[
            {
              label: t('sync.exportFirst'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Summary' }, { pop: true }),
            },
            { label: t('sync.clearPhone'), kind: 'danger', onPress: () => setClearing(true) },
          ]}
        />
      )}
      {hasEarlierRecords && (
        <Notice
          text={bring.error ? problem(bring.error) : t('sync.earlierRecords')}
          actions={[{ label: t('sync.bringRecords'), busy: bring.busy, onPress: bring.run }]}
        />
      )}
      {clearing && (
        <ConfirmDialog
          title={t('sync.clearPhone')}
          text={t('sync.clearWarning')}
          onConfirm={account.clearPhone}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
});
