import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useSetting } from '../common/useSetting.js';

/** Keeps the screen on while the calling screen is focused, if the user enabled that. */
export function useKeepScreenOn() {
  const [isEnabled] = useSetting('isKeepAwakeEnabled');
  const isFocused = useIsFocused();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    // The system may refuse the wake lock, for example in battery saver; the screen then dims.
    const ignoreRefusal = () => {};
    const activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [isEnabled, isFocused, tag]);
}
