export function createAuthApi(sendRequest) {
  return {
    requestCode: (email) => sendRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email, code) =>
      sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } }),
    // Takes the token because the device has already cleared it.
    signOut: (token) =>
      sendRequest({
        method: 'POST',
        url: '/auth/sign-out',
        data: {},
        headers: { Authorization: `Bearer ${token}` },
      }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
