import { Fragment } from 'react';
import { z } from 'zod';
import { createTabBrowser } from './web/browser.js';
import { BrowserDatePicker } from './web/BrowserDatePicker.js';
import { createBrowserFiles } from './web/files.js';
import { createBrowserMicrophone } from './web/microphone.js';
import { createBrowserNetworkStatus } from './web/networkStatus.js';
import { createBrowserShareSheet } from './web/shareSheet.js';
import { createBrowserTokenStore } from './web/tokenStore.js';

// Zod would otherwise try `new Function`, which the backend's content security policy forbids.
z.config({ jitless: true });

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
