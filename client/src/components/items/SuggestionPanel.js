import { calculateLineTotal, matchCategory } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSuggestions } from '../../hooks/items/useSuggestions.js';
import { Icon } from '../common/Icon.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { Text } from '../common/Text.js';

/** Covers the rows while the user types: matching names, or the typed text when none match. */
export function SuggestionPanel({ list, quickAdd }) {
  const { t } = useTranslation('items');
  const { getCategory } = useCategories();
  const { formatMoney, formatPricedAmount } = useFormatters(list.currency);
  const { entry } = quickAdd;
  const suggestions = useSuggestions(list, entry.name);
  const hasAmount =
    entry.quantity !== 1 || entry.unit !== null || calculateLineTotal(entry) !== null;

  function describeSuggestion({ categoryId, ownItem }) {
    // The last price applies only to the unit that it was recorded with.
    const lastPriceMinor = ownItem?.unit === entry.unit ? ownItem.lastPriceMinor : null;
    const lastPaid =
      lastPriceMinor !== null && t('quickAdd.lastPaid', { amount: formatMoney(lastPriceMinor) });
    return [hasAmount && formatPricedAmount(entry), getCategory({ categoryId }).label, lastPaid]
      .filter(Boolean)
      .join(' · ');
  }

  function renderSuggestion(suggestion) {
    const detail = describeSuggestion(suggestion);
    return (
      <Row
        key={suggestion.name}
        aria-label={t('quickAdd.suggestion', { name: suggestion.name, detail })}
        emoji={suggestion.emoji ?? getCategory(suggestion).icon}
        title={<HighlightedName name={suggestion.name} query={entry.name} />}
        subtitle={detail}
        trailing={<Icon name="add-circle" size={26} color="primary" />}
        onPress={() => quickAdd.addSuggestion(suggestion)}
      />
    );
  }

  function renderTypedItem() {
    const categoryId = matchCategory(entry.name);
    return (
      <Row
        emoji={getCategory({ categoryId }).icon}
        title={t('quickAdd.addTyped', { name: entry.name })}
        subtitle={describeSuggestion({ categoryId })}
        trailing={<Icon name="add-circle" size={26} color="primary" />}
        onPress={quickAdd.addTypedItem}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <RowGroup>
          {suggestions.length > 0 ? suggestions.map(renderSuggestion) : renderTypedItem()}
        </RowGroup>
      </ScrollView>
    </View>
  );
}

function HighlightedName({ name, query }) {
  const startIndex = name.toLowerCase().indexOf(query.toLowerCase());
  if (startIndex < 0) {
    return name;
  }
  const endIndex = startIndex + query.length;
  return (
    <>
      {name.slice(0, startIndex)}
      <Text style={styles.match}>{name.slice(startIndex, endIndex)}</Text>
      {name.slice(endIndex)}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  match: { fontFamily: FONTS.extraBold },
});
