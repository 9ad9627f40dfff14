import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** A view that starts at `width`, and animates each change of it. */
export function AnimatedWidthView({ width, style, testID }) {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width) }));
  return <Animated.View testID={testID} style={[style, widthStyle]} />;
}
