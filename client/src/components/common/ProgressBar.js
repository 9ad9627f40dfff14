import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { createDeferredComponent } from './createDeferredComponent.js';

function FixedWidthView({ width, style, testID }) {
  return <View testID={testID} style={[style, { width }]} />;
}

const AnimatedWidthView = createDeferredComponent('AnimatedWidthView', FixedWidthView);

/**
 * A decorative bar: the text beside it carries the meaning. It is solid up to `fraction`, and
 * `paleColor` up to the optional `paleFraction`. The colours are tokens.
 * Not Paper's ProgressBar, which shows an empty budget at every mount and then fills it.
 */
export function ProgressBar({
  fraction,
  color = 'primaryFill',
  paleFraction = 0,
  paleColor,
  trackColor = 'divider',
  testID,
}) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {paleFraction > 0 && <Fill fraction={paleFraction} color={paleColor} />}
      <Fill testID={testID} fraction={fraction} color={color} />
    </View>
  );
}

function Fill({ fraction, color, testID }) {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <AnimatedWidthView
      testID={testID}
      width={`${percent}%`}
      style={[styles.fill, { backgroundColor: colors[color] }]}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.full },
  fill: { position: 'absolute', height: '100%', borderRadius: RADIUS.full },
});
