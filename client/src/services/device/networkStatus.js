import NetInfo from '@react-native-community/netinfo';

/**
 * Online means that the device has a connection. NetInfo's reachability probe is off: by default it
 * contacts a third party, and with the backend's URL it reports a backend outage as "no internet".
 *
 * On iOS, NetInfo can stay offline after a suspension, and `NetInfo.refresh` returns the same cached
 * state. So `recheck`, which also runs on foreground, goes online if `probeBackend()` resolves.
 */
export function createDeviceNetworkStatus({ appState, probeBackend }) {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set();

  function setIsOnline(isNowOnline) {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener());
    }
  }

  async function recheck() {
    if (!isOnline) {
      await probeBackend().then(
        () => setIsOnline(true),
        () => {},
      );
    }
  }

  // isConnected is null while unknown, which is not offline.
  NetInfo.addEventListener(({ isConnected }) => setIsOnline(isConnected !== false));
  appState.subscribe((state) => {
    if (state === 'active') {
      recheck();
    }
  });

  return {
    isOnline: () => isOnline,
    recheck,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
