import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWording } from '../i18n/useWording.js';

const PATIENCE_MS = 400;

/** Appears only once a wait is long enough to notice, so that a quick read does not flicker. */
export function Spinner() {
  const { t } = useWording();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return due && <ActivityIndicator aria-label={t('common.loading')} />;
}
