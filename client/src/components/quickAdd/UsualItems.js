import { formatItemName } from '@tallybag/common';
import { isToday } from 'date-fns/isToday';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SHADOWS, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useEntryPreviews } from '../../hooks/quickAdd/useEntryPreviews.js';
import { useOwnItems } from '../../hooks/quickAdd/useOwnItems.js';
import { Chip } from '../common/controls/Chip.js';

const MAX_ITEM_COUNT = 10;

function selectUsualEntries(ownItems, items) {
  const currentItems = items.filter((item) => !item.checked || isToday(item.checkedAt));
  const currentKeys = new Set(currentItems.map((item) => item.normalizedName));
  return ownItems
    .filter(({ normalizedName }) => !currentKeys.has(normalizedName))
    .slice(0, MAX_ITEM_COUNT)
    .map(({ name, categoryId }) => ({ name, categoryId, source: 'suggestion' }));
}

/**
 * The user's most used items that are neither open on the list nor checked on it today.
 * Hiding keeps the chips mounted, so that they return at once after an add. `onAdd(entries)` must
 * keep its identity.
 */
export const UsualItems = memo(function UsualItems({ list, items, isHidden, onAdd }) {
  const { formatShortAmount } = useFormatters(list.currency);
  const getEmoji = useItemEmoji(list.type);
  const ownItems = useOwnItems(list);
  const entries = useMemo(() => selectUsualEntries(ownItems, items), [items, ownItems]);
  const previews = useEntryPreviews(list, entries);

  function renderChip(entry, index) {
    const amount = formatShortAmount({ quantity: 1, ...previews[index] });
    const label = [formatItemName(entry.name), amount].filter(Boolean).join(' ');
    return (
      <UsualChip
        key={entry.name}
        name={entry.name}
        categoryId={entry.categoryId}
        emoji={getEmoji(entry)}
        label={label}
        onAdd={onAdd}
      />
    );
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    // In the browser a press would otherwise blur the field, which removes the chips.
    <View
      onMouseDown={(event) => event.preventDefault()}
      style={[styles.strip, isHidden && styles.hidden]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {entries.map(renderChip)}
      </ScrollView>
    </View>
  );
});

const UsualChip = memo(function UsualChip({ name, categoryId, emoji, label, onAdd }) {
  const { t } = useTranslation('items');
  return (
    <Chip
      emoji={emoji}
      label={label}
      aria-label={t('quickAdd.addUsual', { label })}
      onPress={() => onAdd([{ name, categoryId, source: 'suggestion' }])}
      style={SHADOWS.card}
    />
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  hidden: { display: 'none' },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
});
