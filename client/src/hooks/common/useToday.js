import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// One timer set for midnight would be late after the device sleeps or changes time zone.
const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getToday() {
  return startOfDay(Date.now()).getTime();
}

/** Returns the start of the local day, and renders again only when that changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}
