import { useEffect, useState } from 'react';
import { useJobOrderList } from '../hooks/useJobOrders.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import { FirstDownloadScreen } from '../screens/FirstDownloadScreen.js';
import { StartFailureScreen } from '../screens/StartFailureScreen.js';
import { SignedInStack } from './SignedInStack.js';

/** Holds the app back until it is known whether the account has a job order, so as never to ask for one twice. */
export function Entrance() {
  const { data, error, refetch } = useJobOrderList();
  const hasSynced = useSyncStatus((status) => Boolean(status.lastSyncedAt));
  const [doneWaiting, setDoneWaiting] = useState(hasSynced);
  const hasJobOrder = data?.jobOrders.length > 0;

  useEffect(() => {
    if (doneWaiting) return;
    if (hasJobOrder || hasSynced) refetch().then(() => setDoneWaiting(true));
  }, [doneWaiting, hasJobOrder, hasSynced, refetch]);

  if (!data) return error && <StartFailureScreen error={error} onRetry={refetch} />;
  if (!doneWaiting) return <FirstDownloadScreen onSkip={() => setDoneWaiting(true)} />;
  return <SignedInStack hasJobOrder={hasJobOrder} />;
}
