import { FlashList } from '@shopify/flash-list';
import { isBoughtOnce } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Divider } from 'react-native-paper';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useReactivation } from '../../hooks/restock/useReactivation.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { EmojiTile } from '../common/Emoji.js';
import { RowList } from '../common/controls/Row.js';
import { ScrollFade } from '../common/layout/ScrollFade.js';
import { SheetTitle } from '../common/layout/Sheet.js';
import { LiveText } from '../common/LiveText.js';
import { Text } from '../common/Text.js';
import { ReactivationRow } from './ReactivationRow.js';

// Longer lists scroll on their own, so that Reactivate stays in view.
const MAX_ROWS_WINDOW_FRACTION = 0.44;

export function ReactivationForm({ list, items, suggestions, title, onDone }) {
  const { t } = useTranslation('restock');
  const { formatMoney } = useFormatters(list.currency);
  const isTextLarge = useIsTextLarge();
  const getEmoji = useItemEmoji(list.type);
  const reactivation = useReactivation({ list, items, suggestions, onDone });
  const { selectedCount, estimate, spentReductionMinor } = reactivation;

  // Without regular items the group would be the whole list, which Select none already covers.
  const firstOnceIndex = suggestions.findIndex(isBoughtOnce);
  const firstOnceSuggestion = firstOnceIndex > 0 ? suggestions[firstOnceIndex] : null;

  // It follows the selection and must not move the rows. It is above them while the sheet can grow
  // upwards, and below them at large text, where the sheet fills the screen.
  const spentWarning = spentReductionMinor > 0 && (
    <Text variant="caption" color="warning">
      {t('reactivation.spentReduction', { amount: formatMoney(spentReductionMinor) })}
    </Text>
  );

  const renderRow = (suggestion) => (
    <>
      {suggestion === firstOnceSuggestion && (
        <View style={styles.groupHeading}>
          <Text role="heading" variant="label" color="textSecondary">
            {t('reactivation.onceTitle', { context: list.type })}
          </Text>
          <Chip
            label={t(
              reactivation.hasOnceSelection
                ? 'reactivation.deselectOnce'
                : 'reactivation.selectOnce',
            )}
            color="primary"
            background={null}
            onPress={reactivation.toggleOnceGroup}
          />
        </View>
      )}
      <ReactivationRow
        suggestion={suggestion}
        emoji={isTextLarge ? null : getEmoji(suggestion)}
        list={list}
        isSelected={reactivation.isSelected(suggestion)}
        onToggle={() => reactivation.toggleSuggestion(suggestion)}
      />
    </>
  );

  return (
    <>
      <SheetTitle
        leading={<EmojiTile emoji="💡" color="warningContainer" />}
        title={title}
        subtitle={t('reactivation.subtitle')}
        onClose={onDone}
      />
      {!isTextLarge && spentWarning}
      <SuggestionRows suggestions={suggestions} renderRow={renderRow} />
      <View style={styles.summary}>
        <View style={styles.selection}>
          <LiveText variant="caption" color="textSecondary" isNumeric>
            {t('reactivation.selected', { count: selectedCount })}
          </LiveText>
          <Chip
            label={t(reactivation.isAllSelected ? 'common:selectNone' : 'common:selectAll')}
            color="primary"
            background={null}
            onPress={reactivation.toggleAll}
          />
        </View>
        {estimate.totalMinor > 0 && (
          <View style={styles.estimate}>
            <Text variant="title" isNumeric>
              {t('reactivation.estimate', { amount: formatMoney(estimate.totalMinor) })}
            </Text>
            {estimate.unpricedCount > 0 && (
              <Text variant="caption" color="textSecondary">
                {t('lists:budget.unpriced', { count: estimate.unpricedCount })}
              </Text>
            )}
          </View>
        )}
      </View>
      {isTextLarge && spentWarning}
      <Button
        label={t('reactivation.confirm')}
        isDisabled={selectedCount === 0}
        isLoading={reactivation.isSaving}
        onPress={reactivation.reactivateSelection}
      />
    </>
  );
}

function SuggestionRows({ suggestions, renderRow }) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const maxHeight = windowHeight * MAX_ROWS_WINDOW_FRACTION;
  if (suggestions.length * SIZES.row * fontScale <= maxHeight) {
    return (
      <RowList>
        {suggestions.map((suggestion) => (
          <View key={suggestion.normalizedName}>{renderRow(suggestion)}</View>
        ))}
      </RowList>
    );
  }
  return (
    <View style={{ height: maxHeight }}>
      <FlashList
        data={suggestions}
        keyExtractor={(suggestion) => suggestion.normalizedName}
        renderItem={({ item }) => renderRow(item)}
        renderScrollComponent={ScrollView}
        nestedScrollEnabled
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={styles.scrollingRows}
      />
      <ScrollFade edge="bottom" color="surface" />
      <Divider bold />
    </View>
  );
}

function RowSeparator() {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  groupHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  selection: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  // The last row ends above the fade.
  scrollingRows: { paddingBottom: SPACING.sm },
  estimate: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
});
