import { AxiosError } from 'axios';

// Android suspends JavaScript timers in the background, where the native timeout ends the request.
const NATIVE_TIMEOUT_MARGIN_MS = 1000;

/**
 * Sends a request with the axios `client`, and rejects with ETIMEDOUT after `timeout` ms. The native
 * timeout is not enough: Android reports it as a network error, and iOS measures only idle time.
 */
export async function sendWithDeadline(client, { timeout, signal, ...config }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeout);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    return await client.request({
      ...config,
      signal: controller.signal,
      timeout: timeout + NATIVE_TIMEOUT_MARGIN_MS,
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw isTimeout
      ? new AxiosError(`${config.url} exceeded the timeout of ${timeout} ms`, AxiosError.ETIMEDOUT)
      : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
