import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../common/useServices.js';
import { useSetting } from '../common/useSetting.js';

/** Keeps the screen on while the calling screen is focused, if the user enabled that. */
export function useKeepScreenOn() {
  const { keepAwake } = useServices();
  const [isEnabled] = useSetting('isKeepAwakeEnabled');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    return keepAwake.acquireWakeLock();
  }, [isEnabled, isFocused, keepAwake]);
}
