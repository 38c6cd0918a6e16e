import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const TICK_MS = 15_000;

/**
 * Reports what happens around the app: time passing, coming to the front, and the connection.
 * @returns {() => void} stops watching
 */
export const watchLifecycle = ({ onTick, onForeground, onConnection }) => {
  const reportConnection = ({ isConnected }) => onConnection(isConnected !== false);
  getNetworkStateAsync().then(reportConnection);

  const ticker = setInterval(onTick, TICK_MS);
  const subscriptions = [
    addNetworkStateListener(reportConnection),
    AppState.addEventListener('change', (state) => state === 'active' && onForeground()),
  ];
  return () => {
    clearInterval(ticker);
    subscriptions.forEach((subscription) => subscription.remove());
  };
};
