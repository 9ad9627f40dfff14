import axios from 'axios';
import { createAiApi } from './aiApi.js';
import { createAuthApi } from './authApi.js';
import { createBillingApi } from './billingApi.js';
import { sendWithDeadline } from './sendWithDeadline.js';
import { createSharingApi } from './sharingApi.js';
import { createSyncApi } from './syncApi.js';
import { ApiError, isUnauthorizedError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSPORT_ERROR_CODES = {
  ERR_CANCELED: 'cancelled',
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
};

function convertToApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({
      status: null,
      code: TRANSPORT_ERROR_CODES[code] ?? 'network_error',
      message,
    });
  }
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'server_error',
    message: response.data?.message ?? message,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
}

/**
 * Returns the backend's calls, grouped by area. Each resolves to the body or throws `ApiError`. A
 * request carries the token from `getToken`, unless its config has a `token`: null sends none.
 */
export function createApiClient({ baseUrl, getToken, adapter }) {
  const client = axios.create({ baseURL: baseUrl, adapter });
  const rejectedTokenListeners = new Set();

  async function fetchResponse({ token: explicitToken, ...config }) {
    let token = explicitToken;
    try {
      if (token === undefined) {
        token = await getToken();
      }
      const authorization = token ? { Authorization: `Bearer ${token}` } : {};
      const headers = { ...authorization, ...config.headers };
      return await sendWithDeadline(client, { timeout: REQUEST_TIMEOUT_MS, ...config, headers });
    } catch (error) {
      const apiError = convertToApiError(error);
      // On a request that is anonymous by design, a 401 means a wrong sign-in code.
      if (isUnauthorizedError(apiError) && explicitToken !== null) {
        rejectedTokenListeners.forEach((listener) => listener(token));
      }
      throw apiError;
    }
  }

  /** Calls `listener(token)` on each 401, before the request rejects. */
  function subscribeToRejectedTokens(listener) {
    rejectedTokenListeners.add(listener);
    return () => rejectedTokenListeners.delete(listener);
  }

  async function sendRequest(config) {
    if (!baseUrl) {
      const message = 'the app was built without EXPO_PUBLIC_API_URL';
      throw new ApiError({ status: null, code: 'backend_not_configured', message });
    }
    const { headers, data } = await fetchResponse(config);
    // A captive portal or a maintenance page responds with 200 instead of the backend.
    if (headers['content-type']?.startsWith('text/html')) {
      const message = `${config.url} returned text/html, expected JSON`;
      throw new ApiError({ status: null, code: 'network_error', message });
    }
    return data;
  }

  return {
    baseUrl,
    sendRequest,
    subscribeToRejectedTokens,
    ai: createAiApi(sendRequest),
    auth: createAuthApi(sendRequest),
    billing: createBillingApi(sendRequest),
    sharing: createSharingApi(sendRequest),
    sync: createSyncApi(sendRequest),
  };
}
