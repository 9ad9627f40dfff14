import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

export function useIsOnline() {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
