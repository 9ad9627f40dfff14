import { getListTraits, getProductKey } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useEntryPreviews } from '../../hooks/quickAdd/useEntryPreviews.js';
import { useQuickAddChoices } from '../../hooks/quickAdd/useQuickAddChoices.js';
import { Button } from '../common/controls/Button.js';
import { EntryRow } from './EntryRow.js';
import { MatchRow } from './MatchRow.js';

/** Floats above the field while the user types: how the text was read, matches and suggestions. */
export function SuggestionPanel({ list, items, quickAdd, onToggle }) {
  const { t } = useTranslation('items');
  const colors = useColors();
  const { entries, submitEntries, submitText } = quickAdd;
  const { matches, suggestedEntries, typedEntries } = useQuickAddChoices(list, items, entries);
  const typedPreviews = useEntryPreviews(list, typedEntries);
  const suggestedPreviews = useEntryPreviews(list, suggestedEntries);
  const isSingleEntry = entries.length === 1;
  const openCount = entries.filter((entry) => !entry.isSkipped).length;

  // The date's chip says all there is to say about a single task.
  const isDatedTask = entries[0]?.dueDate && !getListTraits(list.type).hasAmounts;
  if (isSingleEntry && isDatedTask && openCount === 1) {
    return null;
  }

  // An item that is open on the list is checked in its own row, with its whole amount.
  function getCartHandler(entry) {
    const productKey = getProductKey(entry.name);
    const isOpen = matches.some((item) => !item.checked && item.normalizedName === productKey);
    const hasCart = isSingleEntry && getListTraits(list.type).tracksSpending && !isOpen;
    return hasCart ? () => submitEntries([entry], { isInCart: true }) : undefined;
  }

  function toggleMatch(item) {
    quickAdd.finishTyping();
    onToggle(item);
  }

  const typedRows = typedEntries.map((entry, index) => (
    <EntryRow
      key={index}
      list={list}
      preview={typedPreviews[index]}
      onAdd={() => submitText(entry)}
      onAddToCart={getCartHandler(entry)}
      onSwitchBasis={() => quickAdd.switchBasis(index)}
    />
  ));

  return (
    <View style={styles.overlay}>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderColor: colors.overlayBorder },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="always" style={styles.rows}>
          {matches.map((item) => (
            <MatchRow
              key={item.rowKey}
              list={list}
              item={item}
              typedEntry={entries[0]}
              onToggle={() => toggleMatch(item)}
              onAdd={(entry) => submitEntries([entry])}
            />
          ))}
          {suggestedEntries.map((entry, index) => (
            <EntryRow
              key={entry.name}
              list={list}
              preview={suggestedPreviews[index]}
              query={entries[0].name}
              onAdd={() => submitEntries([entry])}
              onAddToCart={getCartHandler(entry)}
            />
          ))}
          {!isSingleEntry && typedRows}
        </ScrollView>
        {isSingleEntry ? (
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={[styles.typedRow, { backgroundColor: colors.surfaceVariant }]}
          >
            {typedRows}
          </ScrollView>
        ) : (
          <Button
            variant="tonal"
            label={t('quickAdd.addSeveral', { count: openCount })}
            isDisabled={openCount === 0}
            onPress={() => submitText()}
            style={styles.addAll}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  panel: {
    ...SHADOWS.overlay,
    maxHeight: '80%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.group,
  },
  // The suggestions shrink first. The typed row scrolls only if it is taller than the panel.
  rows: { flexGrow: 0, flexShrink: 1000 },
  typedRow: { flexGrow: 0 },
  addAll: { borderRadius: 0 },
});
