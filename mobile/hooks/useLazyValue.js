import { useEffect, useState } from 'react';

/**
 * The content of a `lazyValue`, or null while it loads. A failure is thrown to the nearest
 * CrashGuard. Suspense is not used because React holds its fallback for at least 300 ms.
 */
export const useLazyValue = (lazy) => {
  const [outcome, setOutcome] = useState(null);
  const value = lazy.current;

  useEffect(() => {
    if (value !== null) return;
    lazy.load().then(
      () => setOutcome({ lazy }),
      (error) => setOutcome({ lazy, error }),
    );
  }, [lazy, value]);

  if (outcome?.lazy === lazy && outcome.error) throw outcome.error;
  return value;
};
