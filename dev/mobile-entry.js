import Shell from '@grassline/mobile/Shell.jsx';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import TestStore from './stand-ins/billing/TestStore.jsx';

/** The API runs beside Expo, so a phone finds it at the host that served the bundle. */
const addressAtPort = (port) => {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${host}:${port}`;
};

// Unset in the build for browser tests, which the API itself serves.
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;

const DevelopmentApp = () => (
  <TestStore>
    {(billing) => <Shell serverAddress={apiPort && addressAtPort(apiPort)} billing={billing} />}
  </TestStore>
);

registerRootComponent(DevelopmentApp);
