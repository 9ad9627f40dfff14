export function createMemoryTokenStore(initialToken = null) {
  let token = initialToken;
  let signedOutTokens = [];
  return {
    getToken: async () => token,
    setToken: async (value) => {
      token = value;
    },
    clearToken: async () => {
      token = null;
    },
    getSignedOutTokens: async () => signedOutTokens,
    setSignedOutTokens: async (tokens) => {
      signedOutTokens = tokens;
    },
  };
}
