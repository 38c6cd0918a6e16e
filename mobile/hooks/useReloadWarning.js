import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it reloads or closes the page. */
export const useReloadWarning = (isWanted) =>
  useEffect(() => {
    if (Platform.OS !== 'web' || !isWanted) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isWanted]);
