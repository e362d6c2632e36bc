import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { punchNow } from '../services/moment.js';
import { dateOf } from '../../core/time.js';
import { useAccount } from './useAccount.js';

const TICK_MS = 1000;

/** A plain value worked out from the time. The component renders again only when that value changes. */
export function useFromNow(derive) {
  const { device } = useAccount();
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(onTick, TICK_MS);
      const stopWatching = device.watchForeground(onTick);
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribe, () => derive(punchNow(device)));
}

export const useToday = () => useFromNow(dateOf);

/** The phone's clock and zone rules, without following the ticks. */
export function usePhoneTime() {
  const { device } = useAccount();
  return useMemo(() => ({ now: () => punchNow(device), offsetAt: device.offsetAt }), [device]);
}
