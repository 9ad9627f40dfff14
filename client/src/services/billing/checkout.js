import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { AppState } from 'react-native';
import { BillingError } from './BillingError.js';

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Opens `url` in the in-app browser, and resolves when the user is back in the app. */
export async function openDeviceCheckout(url) {
  const { type } = await openBrowserAsync(url);
  // iOS resolves when its browser closes, and Android as soon as its browser opens.
  if (type === WebBrowserResultType.OPENED) {
    await waitForForeground();
  }
}

/**
 * Opens `url` in a new tab, and resolves when the user is back in this one. expo-web-browser
 * opens a popup window here, and does not report one that the browser has blocked.
 */
export async function openBrowserCheckout(url) {
  const checkoutWindow = window.open(url, '_blank');
  if (checkoutWindow === null) {
    throw new BillingError('checkout_blocked', 'window.open returned null for the checkout URL');
  }
  checkoutWindow.opener = null;
  await new Promise((resolve) => window.addEventListener('focus', resolve, { once: true }));
}
