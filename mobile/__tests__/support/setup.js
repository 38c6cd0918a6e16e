import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { configure } from '@testing-library/react-native';
import { Paths } from './fileSystem.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      executionEnvironment: 'standalone',
      expoConfig: require('../../app.json').expo,
    },
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-file-system', () => require('./fileSystem.js'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void keychain.set(key, text),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => {
  const release = () => {};
  const manipulate = (uri) => ({
    release,
    renderAsync: async () => ({ release, saveAsync: async () => ({ uri }) }),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

const sandbox = mkdtempSync(path.join(tmpdir(), 'grassline-phone-'));
Paths.document = Paths.cache = pathToFileURL(sandbox).href;
afterAll(() => rmSync(sandbox, { recursive: true }));

// React Native loads its components lazily, so a cold run compiles them during the first query.
configure({ asyncUtilTimeout: 20_000 });
