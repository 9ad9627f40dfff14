import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const RETRY_DELAY_MS = 30;

const isDatabaseQuery = (query) => Boolean(query.meta?.tables);

/**
 * Calls `callback` once after the latest render, when the JavaScript thread is idle and is not
 * waiting for a database query. It does nothing without `requestIdleCallback`, which Safari lacks.
 */
export function useIdleCallback(callback, { isEnabled }) {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled || !globalThis.requestIdleCallback) {
      return undefined;
    }
    let callbackId;
    let timer;
    function requestCallback() {
      callbackId = requestIdleCallback(() => {
        if (queryClient.isFetching({ predicate: isDatabaseQuery }) > 0) {
          timer = setTimeout(requestCallback, RETRY_DELAY_MS);
        } else {
          callback();
        }
      });
    }
    requestCallback();
    return () => {
      cancelIdleCallback(callbackId);
      clearTimeout(timer);
    };
  });
}
