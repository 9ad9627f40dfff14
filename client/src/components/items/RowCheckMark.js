import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { CheckMark } from '../common/controls/CheckMark.js';

/** Bounces each time `pressCount` grows. A row that was never pressed has no animated view. */
export const RowCheckMark = memo(function RowCheckMark({ isChecked, pressCount }) {
  const checkMark = <CheckMark isChecked={isChecked} />;
  return pressCount === 0 ? checkMark : <Bounce bounceCount={pressCount}>{checkMark}</Bounce>;
});

function Bounce({ bounceCount, children }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(0.8, { duration: 60 }),
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
      ),
    );
  }, [bounceCount, scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
