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
