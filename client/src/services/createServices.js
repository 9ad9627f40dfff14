import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { openDatabase } from '../database/core/openDatabase.js';
import { createBilling } from './billing/billing.js';
import { createCamera } from './device/camera.js';
import { createApiClient } from './api/createApiClient.js';
import { createBrowserFiles, createDeviceFiles } from './device/files.js';
import { createBrowserMicrophone } from './device/microphone/browserMicrophone.js';
import { createDeviceMicrophone } from './device/microphone/deviceMicrophone.js';
import { createBrowserNetworkStatus, createDeviceNetworkStatus } from './device/networkStatus.js';
import { createBrowserTokenStore, createSecureTokenStore } from './device/tokenStores.js';

const DATABASE_NAME = 'tallybag.db';

function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    files: createDeviceFiles(),
    microphone: createDeviceMicrophone(),
    networkStatus: createDeviceNetworkStatus(),
    tokenStore: createSecureTokenStore(),
  };
}

function createBrowserServices(apiUrl) {
  return {
    // By default the backend serves the web build itself.
    apiUrl: apiUrl || window.location.origin,
    files: createBrowserFiles(),
    microphone: createBrowserMicrophone(),
    networkStatus: createBrowserNetworkStatus(),
    tokenStore: createBrowserTokenStore(),
  };
}

/** Returns a function that opens the database once, and tries again after a failure. */
function createDatabaseOpener() {
  let databasePromise = null;
  return function openSharedDatabase() {
    databasePromise ??= openDatabaseAsync(DATABASE_NAME)
      .then((connection) => openDatabase(connection, { createId: randomUUID }))
      .catch((error) => {
        databasePromise = null;
        throw error;
      });
    return databasePromise;
  };
}

/** Creates everything through which the app reaches the device and the backend. */
export function createServices({ apiUrl = process.env.EXPO_PUBLIC_API_URL } = {}) {
  const platformServices =
    Platform.OS === 'web' ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);
  const apiClient = createApiClient({
    baseUrl: platformServices.apiUrl,
    getToken: platformServices.tokenStore.getToken,
  });
  const openSharedDatabase = createDatabaseOpener();
  return {
    ...platformServices,
    apiClient,
    billing: createBilling({ apiClient, openDatabase: openSharedDatabase }),
    camera: createCamera(),
    createWebSocket: (url) => new WebSocket(url),
    deviceLocale: getLocales()[0],
    openDatabase: openSharedDatabase,
  };
}
