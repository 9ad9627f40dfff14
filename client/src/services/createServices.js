import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createApiClient } from './api/createApiClient.js';
import { createBilling } from './billing/billing.js';
import { browserTab } from './databaseFile.js';
import { appState } from './device/appState.js';
import { createCamera } from './device/camera.js';
import { clipboard } from './device/clipboard.js';
import { haptics } from './device/haptics.js';
import { keepAwake } from './device/keepAwake.js';
import { linking } from './device/linking.js';
import { createSystemUi } from './device/systemUi.js';
import { openSharedDatabase } from './openSharedDatabase.js';

/** Metro omits the other platform's `require`, so a browser loads no library that only phones use. */
function createPlatformServices(apiUrl) {
  return Platform.OS === 'web'
    ? require('./createBrowserServices.js').createBrowserServices(apiUrl)
    : require('./createDeviceServices.js').createDeviceServices(apiUrl);
}

/** Creates everything through which the app reaches the device and the backend. */
export function createServices({ apiUrl = process.env.EXPO_PUBLIC_API_URL } = {}) {
  const platformServices = createPlatformServices(apiUrl);
  const apiClient = createApiClient({
    baseUrl: platformServices.apiUrl,
    getToken: platformServices.tokenStore.getToken,
  });
  return {
    ...platformServices,
    apiClient,
    appState,
    billing: createBilling({ apiClient, browser: platformServices.browser }),
    browserTab,
    camera: createCamera(),
    clipboard,
    createWebSocket: (url) => new WebSocket(url),
    deviceLocale: getLocales()[0],
    haptics,
    keepAwake,
    legalUrls: {
      privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
    },
    linking,
    openDatabase: openSharedDatabase,
    systemUi: createSystemUi(),
  };
}
