import { Platform } from 'react-native';
import { createApiClient } from './api/createApiClient.js';
import { appState } from './device/appState.js';
import { createInAppBrowser } from './device/browser.js';
import { AndroidDatePicker, IosDatePicker } from './device/datePickers.js';
import { DeviceProviders } from './device/DeviceProviders.js';
import { createDeviceFiles } from './device/files.js';
import { createDeviceMicrophone } from './device/microphone/deviceMicrophone.js';
import { createDeviceNetworkStatus } from './device/networkStatus.js';
import { createNotifications } from './device/notifications.js';
import { createDeviceShareSheet } from './device/shareSheet.js';
import { createSecureTokenStore } from './device/tokenStore.js';

export function createDeviceServices(apiUrl) {
  const { sendRequest } = createApiClient({ baseUrl: apiUrl });
  const probeBackend = () => sendRequest({ method: 'GET', url: '/health', token: null });
  return {
    apiUrl,
    browser: createInAppBrowser(),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    files: createDeviceFiles(),
    microphone: createDeviceMicrophone(),
    networkStatus: createDeviceNetworkStatus({ appState, probeBackend }),
    notifications: createNotifications(),
    PlatformProviders: DeviceProviders,
    shareSheet: createDeviceShareSheet(),
    tokenStore: createSecureTokenStore(),
  };
}
