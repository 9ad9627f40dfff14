import axios from 'axios';
import { createAiApi } from './api/aiApi.js';
import { createAuthApi } from './api/authApi.js';
import { createBillingApi } from './api/billingApi.js';
import { createSharingApi } from './api/sharingApi.js';
import { createSyncApi } from './api/syncApi.js';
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

  async function sendRequest(config) {
    const token = await getToken();
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const response = await client.request({
        ...config,
        headers: { ...authorization, ...config.headers },
      });
      return response.data;
    } catch (error) {
      throw convertToApiError(error);
    }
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
