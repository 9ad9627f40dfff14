import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { appState } from './appState.js';

function waitForForeground() {
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state === 'active') {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** `showPage(url)` resolves to `{ isBlocked }` when the user is back in the app. */
export function createInAppBrowser() {
  return {
    async showPage(url) {
      const { type } = await openBrowserAsync(url);
      // iOS resolves when its browser closes, and Android as soon as its browser opens.
      if (type === WebBrowserResultType.OPENED) {
        await waitForForeground();
      }
      return { isBlocked: false };
    },
  };
}
