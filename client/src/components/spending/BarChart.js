import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Text } from '../common/Text.js';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 12;

/**
 * `bars` are `{ name, shortName, totalMinor, isHighlighted }`. With `onSelect(index)`, each is a
 * radio button. Bars are views, so that their labels follow the text size and are read aloud.
 */
export function BarChart({ label, bars, currency, onSelect }) {
  const colors = useColors();
  const { formatMoney, formatRoundedMoney } = useFormatters(currency);
  const maxTotalMinor = Math.max(1, ...bars.map(({ totalMinor }) => totalMinor));

  function renderBar({ name, shortName, totalMinor, isHighlighted }, index) {
    const barStyle = {
      height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalMinor) / maxTotalMinor),
      backgroundColor: isHighlighted ? colors.heroPrimaryFill : colors.heroMutedFill,
    };
    const Column = onSelect ? Touchable : View;
    const roleProps = onSelect
      ? { role: 'radio', 'aria-checked': isHighlighted, onPress: () => onSelect(index) }
      : { role: 'img', accessible: true };
    return (
      <Column
        key={name}
        aria-label={`${name}, ${formatMoney(totalMinor)}`}
        style={styles.column}
        {...roleProps}
      >
        {totalMinor > 0 && (
          <BarLabel isHighlighted={isHighlighted}>{formatRoundedMoney(totalMinor)}</BarLabel>
        )}
        <View style={[styles.bar, barStyle]} />
        <BarLabel isHighlighted={isHighlighted}>{shortName}</BarLabel>
      </Column>
    );
  }

  return (
    <View role={onSelect ? 'radiogroup' : 'group'} aria-label={label} style={styles.chart}>
      {bars.map(renderBar)}
    </View>
  );
}

function BarLabel({ isHighlighted, children }) {
  return (
    <Text
      variant="tab"
      color={isHighlighted ? 'onHero' : 'onHeroSecondary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      isCentered
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, minHeight: MAX_BAR_HEIGHT + 44, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { marginHorizontal: SPACING.xs, borderRadius: BAR_RADIUS },
});
