import { useCallback, useRef, useState } from 'react';

/**
 * Runs one of a screen's tasks at a time. `attempt(name, task)` starts one, `busyWith` names it
 * while it runs, and `error` holds what the last one threw.
 */
export const useAttempt = () => {
  const [state, setState] = useState({ busyWith: null, error: null });
  const isRunning = useRef(false);

  const attempt = useCallback(async (name, task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busyWith: name, error: null });
    try {
      await task();
      setState({ busyWith: null, error: null });
    } catch (error) {
      setState({ busyWith: null, error });
    }
    isRunning.current = false;
  }, []);

  return { ...state, attempt };
};
