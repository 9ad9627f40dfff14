import * as SecureStore from 'expo-secure-store';
import { createTokenStore } from '../createTokenStore.js';

// Sync can still be running when the screen locks. No backup restores a readable token.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * `getToken` resolves to null when the token or its encryption key is absent. It rejects while the
 * token is temporarily unreadable: a locked iOS keychain, or an Android Keystore error.
 */
export function createSecureTokenStore() {
  return createTokenStore({
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  });
}
