import { useCallback, useState } from 'react';
import { Vibration } from 'react-native';
import { useTimebook } from './useTimebook.js';

const SAVED_BUZZ_MS = 60;

/** Runs one of the clock's actions. The phone buzzes once it is saved; anything else is an `obstacle`. */
export function usePunch() {
  const timebook = useTimebook();
  const [obstacle, setObstacle] = useState(null);
  const punch = useCallback(
    (act) => act(timebook).then((saved) => saved && Vibration.vibrate(SAVED_BUZZ_MS), setObstacle),
    [timebook],
  );
  return { punch, obstacle, setObstacle };
}
