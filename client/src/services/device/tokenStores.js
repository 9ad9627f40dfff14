import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN_KEY = 'sessionToken';
// Sync can still be running when the screen locks. The token is excluded from backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Resolves to null when the token is absent or lost, and rejects while it is only unreadable. */
async function getSecureToken() {
  try {
    return await SecureStore.getItemAsync(TOKEN_KEY);
  } catch (error) {
    // Android throws for a value that it can never decrypt, and iOS for a locked keychain.
    if (Platform.OS === 'android') {
      return null;
    }
    throw error;
  }
}

export function createSecureTokenStore() {
  return {
    getToken: getSecureToken,
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}

export function createBrowserTokenStore() {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
