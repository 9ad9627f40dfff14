import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Not Reanimated's `useReducedMotion`, because Home loads without that library on the web. */
export function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  return isMotionReduced;
}
