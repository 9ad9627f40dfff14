import { FlashList } from '@shopify/flash-list';
import { calculateLineTotal, formatItemName } from '@tallybag/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { MAX_FONT_SCALES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { ScrollFade } from '../common/layout/ScrollFade.js';

const ROW_HEIGHT = 44;
// The height of the title, totals, display, keypad, button and safe-area insets.
const OTHER_CONTENT_HEIGHT = 660;

export function CalculatorItems({ items, currency, selectedItemId, onSelect }) {
  const { t } = useTranslation('calculator');
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const rowHeight = ROW_HEIGHT * Math.min(fontScale, MAX_FONT_SCALES.body);
  const fittingRowCount = Math.floor((windowHeight - OTHER_CONTENT_HEIGHT) / rowHeight);
  // On the shortest phones a second row would push Apply off the screen.
  const minRowCount = windowHeight < OTHER_CONTENT_HEIGHT ? 1 : 2;
  const visibleRowCount = Math.max(minRowCount, Math.min(items.length, fittingRowCount));
  const precedingRowCount = minRowCount - 1;
  const selectedIndex = items.findIndex((item) => item.id === selectedItemId);

  useEffect(() => {
    if (isLoaded && selectedIndex >= 0) {
      listRef.current.scrollToIndex({ index: Math.max(0, selectedIndex - precedingRowCount) });
    }
  }, [isLoaded, precedingRowCount, selectedIndex]);

  return (
    <View
      role="radiogroup"
      aria-label={t('selectItem')}
      style={{ height: visibleRowCount * rowHeight }}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        drawDistance={2 * rowHeight}
        renderScrollComponent={ScrollView}
        nestedScrollEnabled
        persistentScrollbar
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item }) => (
          <CalculatorRow
            item={item}
            currency={currency}
            isSelected={item.id === selectedItemId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
      {/* Rows that wrap do not end at the list's edge. */}
      {isTextLarge && <ScrollFade edge="bottom" color="surface" />}
    </View>
  );
}

function CalculatorRow({ item, currency, isSelected, onPress }) {
  const { t } = useTranslation('calculator');
  const colors = useColors();
  const { formatMoney, formatShortAmount, formatPricedAmount } = useFormatters(currency);
  const lineTotalMinor = calculateLineTotal(item);
  const isPriced = lineTotalMinor !== null;
  const amount = isPriced ? formatPricedAmount(item) : formatShortAmount(item);
  const total = isPriced ? formatMoney(lineTotalMinor) : t('noPrice');
  return (
    <Touchable
      role="radio"
      aria-label={[item.name, amount, total, item.checked && t('checked')]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon
        name={item.checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={item.checked ? 'primary' : 'textSecondary'}
      />
      <Text numberOfLines={1} style={styles.name}>
        {formatItemName(item.name)}
      </Text>
      <View style={styles.figures}>
        <Text variant="caption" color="textSecondary" isNumeric>
          {amount}
        </Text>
        <Text
          variant={isPriced ? 'button' : 'caption'}
          color={isPriced ? 'text' : 'textSecondary'}
          isNumeric
          style={styles.total}
        >
          {total}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
  name: { maxWidth: '88%' },
  figures: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  total: { minWidth: 60, textAlign: 'right' },
});
