import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './key-value-storage';

// The default accessibility, WHEN_UNLOCKED, throws while an iPhone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
