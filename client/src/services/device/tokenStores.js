import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The tokens that the backend has yet to revoke, separated by spaces.
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';
// Sync can still be running when the screen locks. No backup restores a readable token.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function splitTokens(text) {
  return text ? text.split(' ') : [];
}

/**
 * `getToken` resolves to null when the token or its encryption key is absent. It rejects while the
 * token is temporarily unreadable: a locked iOS keychain, or an Android Keystore error.
 */
export function createSecureTokenStore() {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    getSignedOutTokens: async () =>
      splitTokens(await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY)),
    setSignedOutTokens: (tokens) =>
      SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, tokens.join(' '), KEYCHAIN_OPTIONS),
  };
}

export function createBrowserTokenStore() {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    getSignedOutTokens: async () => splitTokens(localStorage.getItem(SIGNED_OUT_TOKENS_KEY)),
    setSignedOutTokens: async (tokens) =>
      localStorage.setItem(SIGNED_OUT_TOKENS_KEY, tokens.join(' ')),
  };
}
