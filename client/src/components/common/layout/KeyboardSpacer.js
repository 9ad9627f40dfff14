import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** An empty view with the height of the keyboard. */
export function KeyboardSpacer() {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: -keyboardOffset.get() }));
  return <Animated.View style={style} />;
}
