import { LIMITS } from '@tallybag/common';
import { createApiClient } from './createApiClient.js';

/** Returns a client whose requests all fail with `status`, and the tokens that it reports. */
function createFailingClient(status) {
  const rejectedTokens = [];
  const apiClient = createApiClient({
    baseUrl: 'https://api.test',
    getToken: async () => 'stored-token',
    adapter: () => Promise.reject({ response: { status, headers: {} } }),
  });
  apiClient.subscribeToRejectedTokens((token) => rejectedTokens.push(token));
  return { apiClient, rejectedTokens };
}

test.each([
  [401, 'the stored token', ['stored-token'], ({ billing }) => billing.getEntitlement()],
  [401, 'its own token', ['own-token'], ({ sync }) => sync.pull('', { token: 'own-token' })],
  [401, 'a sign-in code', [], ({ auth }) => auth.verifyCode('sam@example.com', '111111')],
  [403, 'the stored token', [], ({ billing }) => billing.getEntitlement()],
])('a %d on a request with %s reports %j', async (status, _, expectedTokens, sendRequest) => {
  const { apiClient, rejectedTokens } = createFailingClient(status);

  await expect(sendRequest(apiClient)).rejects.toMatchObject({ status });

  expect(rejectedTokens).toEqual(expectedTokens);
});

describe('a request without a response', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: false }));
  afterEach(() => jest.useFakeTimers());

  /** Like Android's XMLHttpRequest, reports the native timeout as a network error. */
  function sendUnansweredRequest({ signal, timeout }) {
    return new Promise((resolve, reject) => {
      setTimeout(reject, timeout, { code: 'ERR_NETWORK' });
      signal?.addEventListener('abort', () => reject({ code: 'ERR_CANCELED' }));
    });
  }

  const apiClient = createApiClient({
    baseUrl: 'https://api.test',
    getToken: async () => 'stored-token',
    adapter: sendUnansweredRequest,
  });

  test.each([
    ['sync', 15_000, () => apiClient.sync.pull('')],
    ['AI', LIMITS.aiTimeoutMs, () => apiClient.ai.parseText('milk')],
  ])('to %s times out after %d ms', async (_, timeoutMs, sendRequest) => {
    const handleError = jest.fn();
    sendRequest().catch(handleError);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  test('is cancelled when its signal aborts', async () => {
    const controller = new AbortController();
    const request = apiClient.sync.pull('', { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('is cancelled when its signal has already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const request = apiClient.sync.pull('', { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});
