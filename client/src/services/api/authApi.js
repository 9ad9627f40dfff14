export function createAuthApi(sendRequest) {
  function postAnonymously(url, data) {
    return sendRequest({ method: 'POST', url, data, token: null });
  }

  return {
    requestCode: (email) => postAnonymously('/auth/code', { email }),
    verifyCode: (email, code) => postAnonymously('/auth/verify', { email, code }),
    // Takes the token because the device has already cleared it.
    signOut: (token) => sendRequest({ method: 'POST', url: '/auth/sign-out', data: {}, token }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
