import axios from 'axios';
import { createAiApi } from './aiApi.js';
import { createAuthApi } from './authApi.js';
import { createBillingApi } from './billingApi.js';
import { createSharingApi } from './sharingApi.js';
import { createSyncApi } from './syncApi.js';
import { ApiError } from './ApiError.js';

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

/** Returns the backend's calls, grouped by area. Each resolves to the body or throws `ApiError`. */
export function createApiClient({ baseUrl, getToken, adapter }) {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function fetchResponse(config) {
    try {
      const token = await getToken();
      const authorization = token ? { Authorization: `Bearer ${token}` } : {};
      return await client.request({ ...config, headers: { ...authorization, ...config.headers } });
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  async function sendRequest(config) {
    if (!baseUrl) {
      const message = 'the app was built without EXPO_PUBLIC_API_URL';
      throw new ApiError({ status: null, code: 'backend_not_configured', message });
    }
    const { headers, data } = await fetchResponse(config);
    // A captive portal or a maintenance page answers 200 in place of the backend.
    if (headers['content-type']?.startsWith('text/html')) {
      const message = `${config.url} returned text/html, expected JSON`;
      throw new ApiError({ status: null, code: 'network_error', message });
    }
    return data;
  }

  return {
    baseUrl,
    sendRequest,
    ai: createAiApi(sendRequest),
    auth: createAuthApi(sendRequest),
    billing: createBillingApi(sendRequest),
    sharing: createSharingApi(sendRequest),
    sync: createSyncApi(sendRequest),
  };
}
