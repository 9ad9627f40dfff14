import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that keeps its identity and calls the latest `callback`. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
