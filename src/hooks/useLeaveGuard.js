import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds a form's screen, whichever way it is left, until the worker agrees to lose what was typed. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);
  const saved = useRef(false);
  usePreventRemove(isDirty, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setBlocked(data.action),
  );
  return {
    question: blocked && {
      onStay: () => setBlocked(null),
      onLeave: () => {
        setBlocked(null);
        navigation.dispatch(blocked);
      },
    },
    release: () => void (saved.current = true),
  };
}
