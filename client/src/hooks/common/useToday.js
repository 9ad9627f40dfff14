import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

// One timer set for midnight would be late after the device sleeps or changes time zone.
const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(appState, listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeAppState = appState.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeAppState();
  };
}

function getToday() {
  return startOfDay(Date.now()).getTime();
}

function getMinute() {
  return startOfMinute(Date.now()).getTime();
}

function useClock(getTime) {
  const { appState } = useServices();
  const subscribe = useCallback((listener) => subscribeToClock(appState, listener), [appState]);
  return useSyncExternalStore(subscribe, getTime);
}

/** Returns the start of the local day, and renders again only when that changes. */
export function useToday() {
  return useClock(getToday);
}

/** Returns the start of the current minute. */
export function useMinute() {
  return useClock(getMinute);
}
