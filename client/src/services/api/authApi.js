export function createAuthApi(sendRequest) {
  return {
    requestCode: (email) => sendRequest({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email, code) =>
      sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out', data: {} }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
