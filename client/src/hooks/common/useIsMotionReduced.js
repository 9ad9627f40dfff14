import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** Not Reanimated's `useReducedMotion`, because Home loads without that library on the web. */
export function useIsMotionReduced() {
  const { data } = useQuery({
    queryKey: ['isMotionReduced'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    placeholderData: false,
    staleTime: Infinity,
  });
  return data;
}
