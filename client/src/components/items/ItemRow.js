import { calculateLineTotal } from '@tallybag/common';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../hooks/common/createThemedStyles.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { usePriceDescription } from '../../hooks/items/usePriceDescription.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Emoji } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { MemberAvatar } from '../sharing/MemberAvatar.js';
import { DueLine } from '../tasks/DueLine.js';
import { RowAuthor } from '../sharing/RowAuthor.js';
import { ItemName } from './ItemName.js';
import { RowCheckMark } from './RowCheckMark.js';
import { SwipeableRow } from './SwipeableRow.js';

const KEYBOARD_ACTIONS = { e: 'edit', Delete: 'delete' };
// At large text, such a word does not fit beside the price.
const LONG_WORD_PATTERN = /\S{9}/;

/**
 * Memoized, so checking one item renders no other row. Every handler must keep its identity.
 * All rows share the list's `t` and `accessibilityActions`, which would be slow to create for each.
 */
export const ItemRow = memo(function ItemRow({
  item,
  t,
  accessibilityActions,
  getEmoji,
  dueText,
  isOverdue,
  assignee,
  isFirst,
  isLast,
  isInDone,
  currency,
  hasPrices,
  author,
  authorLabel,
  isNew,
  onToggle,
  onEdit,
  onDelete,
  onEditPrice,
}) {
  const themedStyles = useThemedStyles();
  const isTextLarge = useIsTextLarge();
  const { formatMoney, formatPricedAmount, formatShortAmount } = useFormatters(currency);
  const [pressCount, setPressCount] = useState(0);

  const emoji = getEmoji(item);
  const amount = formatShortAmount(item);
  const assigneeLabel =
    assignee &&
    t('tasks:assignee.label', {
      name: assignee.displayName,
      context: assignee.isSelf ? 'self' : undefined,
    });
  const details = [
    amount && formatPricedAmount(item),
    dueText,
    assigneeLabel,
    item.section,
    item.note,
  ]
    .filter(Boolean)
    .join(' · ');
  // Done has the rows of all sections.
  const caption =
    [isInDone && item.section, item.note, !author && authorLabel].filter(Boolean).join(' · ') ||
    null;
  const actions = { edit: () => onEdit(item), delete: () => onDelete(item) };
  const needsFullWidth = isTextLarge && LONG_WORD_PATTERN.test(item.name);
  const members = (
    <>
      {(author || isNew) && <RowAuthor author={author} isNew={isNew} />}
      {assignee && <MemberAvatar member={assignee} size={26} />}
    </>
  );

  function toggleItem() {
    onToggle(item);
    setPressCount(pressCount + 1);
  }

  return (
    <SwipeableRow
      itemId={item.id}
      onEdit={actions.edit}
      onDelete={actions.delete}
      style={[styles.frame, themedStyles.frame, isFirst && styles.first, isLast && styles.last]}
      contentStyle={[styles.row, themedStyles.row]}
    >
      {(isSwiped) => (
        <>
          {!isFirst && <View style={[styles.divider, themedStyles.divider]} />}
          <Touchable
            role="checkbox"
            aria-label={[item.name, details, isNew && t('sharing:row.new'), authorLabel]
              .filter(Boolean)
              .join(', ')}
            aria-checked={item.checked}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
            onKeyDown={(event) => actions[KEYBOARD_ACTIONS[event.key]]?.()}
            // With a mouse, the end of a swipe is also a press.
            onPress={() => !isSwiped && toggleItem()}
            onLongPress={() => !isSwiped && actions.edit()}
            style={[styles.toggle, needsFullWidth && styles.wideToggle]}
          >
            <RowCheckMark isChecked={item.checked} pressCount={pressCount} />
            {emoji && !isTextLarge && <Emoji emoji={emoji} size={26} />}
            <View style={styles.text}>
              <ItemName name={item.name} amount={amount} isChecked={item.checked} />
              {Boolean(dueText) && (
                <DueLine text={dueText} isOverdue={isOverdue} isRepeating={item.repeat !== null} />
              )}
              {caption && (
                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                  {caption}
                </Text>
              )}
              {item.mismatchedPrice && (
                <PriceWarning price={{ ...item, ...item.mismatchedPrice }} />
              )}
              {isTextLarge && <View style={styles.members}>{members}</View>}
            </View>
            {!isTextLarge && members}
          </Touchable>
          {hasPrices && (
            <PriceButton
              item={item}
              t={t}
              formatMoney={formatMoney}
              onPress={() => !isSwiped && onEditPrice(item.id)}
            />
          )}
        </>
      )}
    </SwipeableRow>
  );
});

function PriceWarning({ price }) {
  const { t } = useTranslation('items');
  const describePrice = usePriceDescription(price.currency);
  return (
    <Text variant="caption" color="warning">
      {t('row.checkPrice', { price: describePrice(price) })}
    </Text>
  );
}

function PriceButton({ item, t, formatMoney, onPress }) {
  const lineTotalMinor = calculateLineTotal(item);
  const amount = lineTotalMinor === null ? null : formatMoney(lineTotalMinor);
  const unpricedLabelKey = item.mismatchedPrice ? 'row.checkPriceLabel' : 'row.addPriceLabel';
  return (
    <Touchable
      aria-label={t(amount ? 'row.priceLabel' : unpricedLabelKey, { name: item.name, amount })}
      onPress={onPress}
      style={styles.price}
    >
      {amount ? (
        <Text variant="paragraph" color="textSecondary" isNumeric style={styles.priceText}>
          {amount}
        </Text>
      ) : (
        <Icon
          name={item.mismatchedPrice ? 'alert-circle' : 'pricetag-outline'}
          size={19}
          color={item.mismatchedPrice ? 'warning' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}

// The row clips its content, and would hide a keyboard's focus ring around its controls.
const INSET_FOCUS_RING = { outlineOffset: -3, borderRadius: RADIUS.control };

const useThemedStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.surface, borderColor: colors.cardBorder },
  row: { backgroundColor: colors.surface },
  divider: { backgroundColor: colors.divider },
}));

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, borderRightWidth: 1 },
  // The margins offset the borders, because FlashList ignores a 1 px change of a recycled height.
  first: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  last: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.group,
    borderBottomRightRadius: RADIUS.group,
  },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg, height: 1 },
  // A price too wide for the row moves below the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  toggle: {
    ...INSET_FOCUS_RING,
    flexGrow: 1,
    flexBasis: '68%',
    minHeight: SIZES.itemRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    // A row with a note is as tall as one without: FlashList leaves a gap where they differ by 1 px.
    paddingVertical: SPACING.xs,
  },
  wideToggle: { flexBasis: '100%' },
  text: { flex: 1 },
  members: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  price: {
    ...INSET_FOCUS_RING,
    minWidth: 56,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
  priceText: { fontFamily: FONTS.semiBold },
});
