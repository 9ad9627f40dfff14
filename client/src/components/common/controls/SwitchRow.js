import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS } from '../../../constants/theme.js';
import { useIsMotionReduced } from '../../../hooks/common/useIsMotionReduced.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Row } from './Row.js';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 };

/**
 * The whole row is the switch, which enlarges the touch target.
 * Not Paper's Switch, which on Android and the web is a thin track with a low-contrast thumb.
 */
export function SwitchRow({ value, onValueChange, ...props }) {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const thumbStyle = {
    backgroundColor: colors.surface,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
  };
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
          <Animated.View style={[styles.thumb, !isMotionReduced && THUMB_TRANSITION, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
