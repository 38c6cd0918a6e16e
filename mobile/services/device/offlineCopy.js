import { Platform } from 'react-native';

/** Has a browser keep the whole app for use offline. Browsers allow it on HTTPS and localhost. */
export const keepOfflineCopy = () => {
  if (Platform.OS !== 'web' || __DEV__) return;
  // Without the copy the app still works for as long as the page stays open.
  navigator.serviceWorker?.register('/offline.js').catch(() => {});
};
