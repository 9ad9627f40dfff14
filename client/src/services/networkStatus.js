import NetInfo from '@react-native-community/netinfo';

export function createDeviceNetworkStatus(apiUrl) {
  // The default reachability probe contacts a third party. Any backend response proves a route.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  let isOnline = true;
  const listeners = new Set();
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null while unknown, which is not offline.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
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
