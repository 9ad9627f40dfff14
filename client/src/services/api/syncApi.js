// The engine passes its session's `token`, so that one account's records are never sent with the
// token of an account that signed in afterwards.
export function createSyncApi(sendRequest) {
  return {
    push: (records, { writerId, socketId, pull, signal, token } = {}) => {
      const data = { records, writerId, socketId, pull };
      return sendRequest({ method: 'POST', url: '/sync/push', data, signal, token });
    },
    pull: (since, { limit, writerId, signal, token } = {}) => {
      const params = { since, limit, writerId };
      return sendRequest({ method: 'GET', url: '/sync/pull', params, signal, token });
    },
  };
}
