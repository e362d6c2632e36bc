import { useMemo, useSyncExternalStore } from 'react';
import { useAccount, usePreference } from '../hooks/useAccount.js';
import { WordingContext } from '../i18n/useWording.js';
import { createWording } from '../i18n/wording.js';

export function WordingProvider({ children }) {
  const account = useAccount();
  const language = usePreference(account.language);
  const uses24HourClock = useSyncExternalStore(
    account.device.watchForeground,
    account.device.uses24HourClock,
  );
  const wording = useMemo(() => createWording(language, uses24HourClock), [language, uses24HourClock]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}
