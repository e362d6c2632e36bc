import { useEffect, useState } from 'react';
import { useAccount, usePreference } from './useAccount.js';

/** The notice that location was denied. It is shown once on this phone, until it is dismissed. */
export function useLocationNotice() {
  const { preferences } = useAccount();
  const isDue = usePreference(
    ({ locationDenied, locationNoticeSeen }) => locationDenied && !locationNoticeSeen,
  );
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    if (!isDue) return;
    setVisible(true);
    // If this cannot be stored, the notice simply shows again next time.
    preferences.save({ locationNoticeSeen: true }).catch(() => {});
  }, [isDue, preferences]);
  return { visible, dismiss: () => setVisible(false) };
}
