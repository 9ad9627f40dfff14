import { Mutex } from 'async-mutex';
import { isUnauthorizedError } from '../services/api/ApiError.js';

/** Keeps each signed-out token in `tokenStore` until the backend has revoked it. Never rejects. */
export function createTokenRevoker({ apiClient, networkStatus, tokenStore }) {
  const mutex = new Mutex();

  /** Resolves to whether the backend no longer accepts `token`. */
  function requestRevocation(token) {
    return apiClient.auth.signOut(token).then(() => true, isUnauthorizedError);
  }

  async function revokeTokens(newTokens) {
    let tokens = [...(await tokenStore.getSignedOutTokens()), ...newTokens];
    if (newTokens.length > 0) {
      await tokenStore.setSignedOutTokens(tokens);
    }
    while (tokens.length > 0 && networkStatus.isOnline() && (await requestRevocation(tokens[0]))) {
      tokens = tokens.slice(1);
      await tokenStore.setSignedOutTokens(tokens);
    }
  }

  function runRevocations(newTokens) {
    // While the keychain is locked, the stored tokens wait for the next attempt.
    return mutex.runExclusive(() => revokeTokens(newTokens)).catch(() => {});
  }

  return {
    revokeToken: (token) => runRevocations(token === null ? [] : [token]),
    retryRevocations: () => runRevocations([]),
  };
}
