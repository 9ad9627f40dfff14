import { calculateLineTotal } from '@tallybag/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Badge } from '../common/Badge.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { SwipeableRow } from './SwipeableRow.js';

const KEYBOARD_ACTIONS = { e: 'edit', Delete: 'delete' };

/** Memoized, so checking one item renders no other row. Every handler must keep its identity. */
export const ItemRow = memo(function ItemRow({
  item,
  isFirst,
  isLast,
  currency,
  hasPrices,
  onToggle,
  onEdit,
  onDelete,
  onOpenCalculator,
}) {
  const { t } = useTranslation('items');
  const colors = useColors();
  const { formatPricedAmount } = useFormatters(currency);
  const checkScale = useSharedValue(1);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: checkScale.get() }] }));

  const hasAmount = item.quantity !== 1 || item.unit !== null;
  const details = [hasAmount && formatPricedAmount(item), item.note].filter(Boolean).join(' · ');
  const actions = { edit: () => onEdit(item), delete: () => onDelete(item) };

  function toggleItem() {
    checkScale.set(
      withSequence(
        withTiming(0.8, { duration: 60 }),
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
      ),
    );
    onToggle(item);
  }

  return (
    <SwipeableRow
      itemId={item.id}
      onEdit={actions.edit}
      onDelete={actions.delete}
      style={[isFirst && styles.first, isLast && styles.last]}
    >
      {(isSwiped) => (
        <View style={{ backgroundColor: colors.surface }}>
          {!isFirst && <Divider bold style={styles.divider} />}
          <View style={styles.row}>
            <Touchable
              role="checkbox"
              aria-label={details ? `${item.name}, ${details}` : item.name}
              aria-checked={item.checked}
              accessibilityActions={Object.keys(actions).map((name) => ({
                name,
                label: t(`common:${name}`),
              }))}
              onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
              onKeyDown={(event) => actions[KEYBOARD_ACTIONS[event.key]]?.()}
              // With a mouse, the end of a swipe is also a press.
              onPress={() => !isSwiped && toggleItem()}
              onLongPress={() => !isSwiped && actions.edit()}
              style={styles.toggle}
            >
              <Animated.View style={checkStyle}>
                <CheckMark isChecked={item.checked} />
              </Animated.View>
              <View style={styles.text}>
                <Text
                  color={item.checked ? 'textSecondary' : 'text'}
                  style={item.checked && styles.strikethrough}
                >
                  {item.name}
                </Text>
                {details !== '' && (
                  <Text variant="caption" color="textSecondary" numberOfLines={3}>
                    {details}
                  </Text>
                )}
              </View>
            </Touchable>
            {hasPrices && (
              <PriceButton
                item={item}
                currency={currency}
                onPress={() => !isSwiped && onOpenCalculator(item.id)}
              />
            )}
          </View>
        </View>
      )}
    </SwipeableRow>
  );
});

function PriceButton({ item, currency, onPress }) {
  const { t } = useTranslation('items');
  const { formatMoney } = useFormatters(currency);
  const lineTotalMinor = calculateLineTotal(item);

  if (lineTotalMinor === null) {
    return (
      <Touchable
        aria-label={t('row.addPriceLabel', { name: item.name })}
        onPress={onPress}
        style={styles.price}
      >
        <Text variant="label" color="primary" isCentered>
          {t('row.addPrice')}
        </Text>
      </Touchable>
    );
  }
  const amount = formatMoney(lineTotalMinor);
  return (
    <Touchable
      aria-label={t('row.priceLabel', { name: item.name, amount })}
      onPress={onPress}
      style={styles.price}
    >
      <Badge label={amount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  divider: { marginHorizontal: SPACING.lg },
  // A price too wide for the row moves below the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  toggle: {
    flexGrow: 1,
    flexBasis: '55%',
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
  price: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
