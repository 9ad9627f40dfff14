// The engine passes its session's token, so that one account's records are never sent with the
// token of an account that signed in afterwards.
function createRequestOptions({ signal, token } = {}) {
  return { signal, headers: token ? { Authorization: `Bearer ${token}` } : {} };
}

export function createSyncApi(sendRequest) {
  return {
    push: (records, options) =>
      sendRequest({
        method: 'POST',
        url: '/sync/push',
        data: { records },
        ...createRequestOptions(options),
      }),
    pull: (since, options) =>
      sendRequest({
        method: 'GET',
        url: '/sync/pull',
        params: { since, limit: options?.limit },
        ...createRequestOptions(options),
      }),
  };
}
