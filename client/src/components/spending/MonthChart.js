import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

const CHART_HEIGHT = 170;
// The space that BarChart leaves around its plot. It has no property to set it.
const PLOT_PADDING = { left: 10, right: 14, bottom: 34 };
const BAR_RADIUS = 12;
const MIN_BAR_HEIGHT = 6;
const UNSELECTED_BAR_OPACITY = 0.4;
const MAX_LABEL_FONT_SCALE = 1.4;
const CHART_THEME = { background: 'transparent', plotBackground: 'transparent' };

/**
 * A bar for each month. The chart is one image to a screen reader, its labels ignore the system
 * text size and an empty month has no bar to tap, so a radio button covers each column.
 */
export function MonthChart({ months, selectedMonth, currency, onSelect }) {
  const { t } = useTranslation('spending');
  const colors = useColors();
  const { formatMoney } = useFormatters(currency);
  const { formatMonth, formatShortMonth } = useSpendingDates();
  const [width, setWidth] = useState(0);
  const maxTotalMinor = Math.max(1, ...months.map((month) => month.totalMinor));

  function renderBar({ bar }) {
    const isSelected = months[bar.dataIndex] === selectedMonth;
    const height = Math.max(MIN_BAR_HEIGHT, bar.height);
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={isSelected ? colors.heroPrimaryFill : colors.onHero}
        fillOpacity={isSelected ? 1 : UNSELECTED_BAR_OPACITY}
      />
    );
  }

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={months}
            xKey="start"
            yKey="totalMinor"
            yDomain={[0, maxTotalMinor]}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            barWidthRatio={0.9}
            formatYLabel={() => ''}
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            renderBar={renderBar}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t('chartLabel')} style={styles.columns}>
        {months.map((month) => (
          <Touchable
            key={month.start}
            role="radio"
            aria-label={`${formatMonth(month.start)}, ${formatMoney(month.totalMinor)}`}
            aria-checked={month === selectedMonth}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <Text
              variant={month === selectedMonth ? 'label' : 'caption'}
              color={month === selectedMonth ? 'onHero' : 'onHeroSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              numberOfLines={1}
            >
              {formatShortMonth(month.start)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart extends over the card's padding, so that its bars align with the text above.
  chart: {
    marginTop: -SPACING.lg,
    marginLeft: -PLOT_PADDING.left - SPACING.xs,
    marginRight: -PLOT_PADDING.right - SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  bars: { position: 'absolute', pointerEvents: 'none' },
  columns: {
    flexDirection: 'row',
    paddingLeft: PLOT_PADDING.left,
    paddingRight: PLOT_PADDING.right,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: CHART_HEIGHT - PLOT_PADDING.bottom + SPACING.sm,
  },
});
