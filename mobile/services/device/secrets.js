import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { phoneStorage } from './phoneStorage.js';

// Readable while the phone is locked in a pocket, and never restored on to another device.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain = {
  read: async (key) => JSON.parse(await SecureStore.getItemAsync(key, KEYCHAIN)),
  write: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), KEYCHAIN),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

/** Small JSON values in the phone's keychain, under keys with no slash. A browser has none. */
export const secrets = Platform.OS === 'web' ? phoneStorage.records : keychain;
