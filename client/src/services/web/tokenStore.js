import { createTokenStore } from '../createTokenStore.js';

/** Reads `localStorage` only when it is used, since that throws in a browser that blocks storage. */
export function createBrowserTokenStore() {
  return createTokenStore({
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
    removeItem: (key) => localStorage.removeItem(key),
  });
}
