import NetInfo from '@react-native-community/netinfo';

/**
 * Online means that the device has a connection. NetInfo's reachability probe is off: by default it
 * contacts a third party, and with the backend's URL it reports a backend outage as "no internet".
 */
export function createDeviceNetworkStatus() {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set();
  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while unknown, which is not offline.
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createBrowserNetworkStatus() {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('offline', listener);
      return () => {
        window.removeEventListener('online', listener);
        window.removeEventListener('offline', listener);
      };
    },
  };
}
