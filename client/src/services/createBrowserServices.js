import { Fragment } from 'react';
import { createTabBrowser } from './device/browser.js';
import { BrowserDatePicker } from './device/datePickers.js';
import { createBrowserFiles } from './device/files.js';
import { createBrowserMicrophone } from './device/microphone/browserMicrophone.js';
import { createBrowserNetworkStatus } from './device/networkStatus.js';
import { createBrowserShareSheet } from './device/shareSheets.js';
import { createBrowserTokenStore } from './device/tokenStores.js';

export function createBrowserServices(apiUrl) {
  return {
    // By default the backend serves the web build itself.
    apiUrl: apiUrl || window.location.origin,
    browser: createTabBrowser(),
    DatePicker: BrowserDatePicker,
    files: createBrowserFiles(),
    microphone: createBrowserMicrophone(),
    networkStatus: createBrowserNetworkStatus(),
    notifications: null,
    PlatformProviders: Fragment,
    shareSheet: createBrowserShareSheet(),
    tokenStore: createBrowserTokenStore(),
  };
}
