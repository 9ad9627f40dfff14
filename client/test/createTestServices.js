import { createFakeBilling } from '../../dev/app/createFakeBilling.js';
import { createApiClient } from '../src/services/api/createApiClient.js';
import { appState } from '../src/services/device/appState.js';
import { clipboard } from '../src/services/device/clipboard.js';
import { DeviceProviders } from '../src/services/device/DeviceProviders.js';
import { haptics } from '../src/services/device/haptics.js';
import { keepAwake } from '../src/services/device/keepAwake.js';
import { linking } from '../src/services/device/linking.js';
import { createSystemUi } from '../src/services/device/systemUi.js';
import { createFakeNetworkStatus } from './createFakeNetworkStatus.js';
import { createMemoryTokenStore } from './createMemoryTokenStore.js';

// jest-expo mocks the native modules under these, so tests run the production services.
const DEVICE_SERVICES = {
  appState,
  clipboard,
  haptics,
  keepAwake,
  linking,
  PlatformProviders: DeviceProviders,
  systemUi: createSystemUi(),
};

/**
 * An axios adapter that responds from `routes`, which maps "METHOD /path" to a handler. A handler
 * takes the request config and returns `{ status?, data }`. Other requests fail as unreachable.
 */
function createRouteAdapter(routes) {
  return async (config) => {
    const routeKey = `${config.method.toUpperCase()} ${config.url}`;
    if (!routes[routeKey]) {
      throw new Error(`no route for ${routeKey}`);
    }
    const response = { status: 200, headers: {}, config, ...(await routes[routeKey](config)) };
    if (response.status >= 400) {
      throw Object.assign(new Error(`${routeKey} returned ${response.status}`), { response });
    }
    return response;
  };
}

export function createTestServices({ database, token, isOnline, routes, overrides }) {
  const apiUrl = 'http://tallybag.test';
  const tokenStore = createMemoryTokenStore(token);
  const services = {
    ...DEVICE_SERVICES,
    apiUrl,
    apiClient: createApiClient({
      baseUrl: apiUrl,
      getToken: tokenStore.getToken,
      adapter: createRouteAdapter(routes),
    }),
    createWebSocket: () => ({
      addEventListener() {},
      removeEventListener() {},
      send() {},
      close() {},
    }),
    deviceLocale: { languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US' },
    legalUrls: {},
    networkStatus: createFakeNetworkStatus(isOnline),
    notifications: null,
    openDatabase: async () => database,
    tokenStore,
  };
  return { ...services, billing: createFakeBilling(services), ...overrides };
}
