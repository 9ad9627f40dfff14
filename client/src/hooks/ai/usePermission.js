import { useEffect, useState } from 'react';
import { useServices } from '../common/useServices.js';

const UNDETERMINED_PERMISSION = { status: 'undetermined', canAskAgain: true };

/**
 * The permission of `device`, which is the camera or the microphone service. `status` is
 * 'granted', 'denied', 'undetermined', or null while it loads. `request` resolves to true if granted.
 */
export function usePermission(device) {
  const { appState } = useServices();
  const [permission, setPermission] = useState({ status: null, canAskAgain: true });

  useEffect(() => {
    function refreshPermission() {
      // Some browsers cannot be queried; requesting the permission still works there.
      device.getPermission().then(setPermission, () => setPermission(UNDETERMINED_PERMISSION));
    }
    refreshPermission();
    // The user may be returning from the system settings.
    return appState.subscribe((state) => {
      if (state === 'active') {
        refreshPermission();
      }
    });
  }, [appState, device]);

  async function requestPermission() {
    const requestedPermission = await device.requestPermission();
    setPermission(requestedPermission);
    return requestedPermission.status === 'granted';
  }

  return {
    status: permission.status,
    canAskAgain: permission.canAskAgain,
    request: requestPermission,
    openSettings: device.openSettings,
  };
}
