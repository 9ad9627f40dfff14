const TOKEN_KEY = 'sessionToken';
// The tokens that the backend has yet to revoke, separated by spaces.
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

/** `storage` has `getItem`, `setItem` and `removeItem`, which may return promises. */
export function createTokenStore(storage) {
  return {
    getToken: async () => storage.getItem(TOKEN_KEY),
    setToken: async (token) => storage.setItem(TOKEN_KEY, token),
    clearToken: async () => storage.removeItem(TOKEN_KEY),
    async getSignedOutTokens() {
      const text = await storage.getItem(SIGNED_OUT_TOKENS_KEY);
      return text ? text.split(' ') : [];
    },
    setSignedOutTokens: async (tokens) => storage.setItem(SIGNED_OUT_TOKENS_KEY, tokens.join(' ')),
  };
}
