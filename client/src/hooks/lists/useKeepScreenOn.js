import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../common/useServices.js';
import { useSetting } from '../common/useSetting.js';

/** Keeps the screen on while the calling screen is focused, if the user enabled that. */
export function useKeepScreenOn() {
  const { keepAwake } = useServices();
  const [isEnabled] = useSetting('isKeepAwakeEnabled');

  useFocusEffect(
    useCallback(
      () => (isEnabled ? keepAwake.acquireWakeLock() : undefined),
      [isEnabled, keepAwake],
    ),
  );
}
