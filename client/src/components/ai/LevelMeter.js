import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

const METER_HEIGHT = 72;
const BAR_WIDTH = 5;
const EDGE_SCALE = 0.3;

/** Decorative bars for `levels` between 0 and 1, tapered towards both ends. */
export function LevelMeter({ levels }) {
  const colors = useColors();

  function getBarHeight(level, index) {
    const taper = Math.sin((Math.PI * (index + 0.5)) / levels.length);
    return Math.max(BAR_WIDTH, level * METER_HEIGHT * Math.max(EDGE_SCALE, taper));
  }

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: getBarHeight(level, index), backgroundColor: colors.ai }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full },
});
