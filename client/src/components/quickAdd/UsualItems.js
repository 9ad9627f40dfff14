import { formatItemName } from '@tallybag/common';
import { isToday } from 'date-fns/isToday';
import { useMemo } from 'react';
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

/** The user's most used items that are neither open on the list nor checked on it today. */
export function UsualItems({ list, items, onAdd }) {
  const { t } = useTranslation('items');
  const { formatShortAmount } = useFormatters(list.currency);
  const getEmoji = useItemEmoji(list.type);
  const ownItems = useOwnItems(list);
  const entries = useMemo(() => selectUsualEntries(ownItems, items), [items, ownItems]);
  const previews = useEntryPreviews(list, entries);

  function renderChip(entry, index) {
    const amount = formatShortAmount({ quantity: 1, ...previews[index] });
    const label = [formatItemName(entry.name), amount].filter(Boolean).join(' ');
    return (
      <Chip
        key={entry.name}
        emoji={getEmoji(entry)}
        label={label}
        aria-label={t('quickAdd.addUsual', { label })}
        onPress={() => onAdd(entry)}
        style={SHADOWS.card}
      />
    );
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    // In the browser a press would otherwise blur the field, which removes the chips.
    <View onMouseDown={(event) => event.preventDefault()} style={styles.strip}>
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
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
});
