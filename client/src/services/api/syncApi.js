// The engine passes its session's `token`, so that one account's records are never sent with the
// token of an account that signed in afterwards.
export function createSyncApi(sendRequest) {
  return {
    push: (records, { signal, token } = {}) =>
      sendRequest({ method: 'POST', url: '/sync/push', data: { records }, signal, token }),
    pull: (since, { limit, signal, token } = {}) =>
      sendRequest({ method: 'GET', url: '/sync/pull', params: { since, limit }, signal, token }),
  };
}
