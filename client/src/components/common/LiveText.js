import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text.js';

/** A `Text` that the screen reader speaks when it changes, also on iOS, which ignores `aria-live`. */
export function LiveText({ children, ...props }) {
  const previousChildren = useRef(children);

  useEffect(() => {
    if (Platform.OS === 'ios' && children !== previousChildren.current) {
      AccessibilityInfo.announceForAccessibility(String(children));
    }
    previousChildren.current = children;
  }, [children]);

  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
