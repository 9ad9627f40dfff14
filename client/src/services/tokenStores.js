import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export function createSecureTokenStore() {
  return {
    // A value restored from another device's backup cannot be decrypted; that means signed out.
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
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
