const EXPORT_TIMEOUT_MS = 5 * 60_000;

export function createAuthApi(sendRequest) {
  function postAnonymously(url, data) {
    return sendRequest({ method: 'POST', url, data, token: null });
  }

  async function isAccountDeleted(accountId) {
    try {
      await sendRequest({ method: 'GET', url: `/accounts/${accountId}`, token: null });
      return false;
    } catch (error) {
      if (error.code === 'account_not_found') {
        return true;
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
    isAccountDeleted,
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
