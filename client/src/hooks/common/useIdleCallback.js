import { useEffect } from 'react';

/**
 * Calls `callback` once, when the JavaScript thread is idle after the latest render. It does
 * nothing without `requestIdleCallback`, which Safari lacks.
 */
export function useIdleCallback(callback, { isEnabled }) {
  useEffect(() => {
    if (!isEnabled || !globalThis.requestIdleCallback) {
      return undefined;
    }
    const callbackId = requestIdleCallback(callback);
    return () => cancelIdleCallback(callbackId);
  });
}
