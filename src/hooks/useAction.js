import { useRef, useState } from 'react';

/** Runs what the worker asked for, one at a time, and keeps its failure to show. */
export function useAction(perform = (work) => work()) {
  const [state, setState] = useState({ busy: false, error: null });
  // State lags a render behind, which is long enough for a double tap to save twice.
  const running = useRef(false);

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await perform(...values);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    }
    running.current = false;
  }

  return { ...state, run, clear: () => setState({ busy: running.current, error: null }) };
}
