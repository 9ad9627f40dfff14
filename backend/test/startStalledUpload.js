import { request as sendRequest } from 'node:http';

/**
 * Sends all but the last of `byteCount` bytes of a push. `outcome` resolves to the status code of
 * the response, or to the error code when the server closes the connection.
 */
export function startStalledUpload(baseUrl, { token, byteCount }) {
  const request = sendRequest(`${baseUrl}/sync/push`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': byteCount,
    },
  });
  const outcome = new Promise((resolve) => {
    request.on('response', ({ statusCode }) => resolve(statusCode));
    request.on('error', ({ code }) => resolve(code));
  });
  request.write(Buffer.alloc(byteCount - 1, ' '));
  return { outcome, cancel: () => request.destroy() };
}
