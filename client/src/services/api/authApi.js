const EXPORT_TIMEOUT_MS = 5 * 60_000;

export function createAuthApi(sendRequest) {
  function postAnonymously(url, data) {
    return sendRequest({ method: 'POST', url, data, token: null });
  }

  /** Resolves to 'active', 'deleted', or 'unknown' under another `epoch` or past the rate limit. */
  async function getAccountStatus(accountId, epoch) {
    try {
      const url = `/accounts/${accountId}`;
      await sendRequest({ method: 'GET', url, params: { epoch }, token: null });
      return 'active';
    } catch (error) {
      if (error.code === 'account_not_found') {
        return 'deleted';
      }
      if (['epoch_changed', 'rate_limited'].includes(error.code)) {
        return 'unknown';
      }
      throw error;
    }
  }

  return {
    requestCode: (email) => postAnonymously('/auth/code', { email }),
    verifyCode: (email, code) => postAnonymously('/auth/verify', { email, code }),
    // Takes the token because the device has already cleared it.
    signOut: (token) => sendRequest({ method: 'POST', url: '/auth/sign-out', data: {}, token }),
    signOutOthers: () => sendRequest({ method: 'POST', url: '/auth/sign-out-others', data: {} }),
    getAccountStatus,
    getProfile: () => sendRequest({ method: 'GET', url: '/account/profile' }),
    updateProfile: (data) => sendRequest({ method: 'POST', url: '/account/profile', data }),
    // Resolves to the text of a backup.
    exportAccount: (token) =>
      sendRequest({
        method: 'GET',
        url: '/account/export',
        responseType: 'text',
        timeout: EXPORT_TIMEOUT_MS,
        token,
      }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
