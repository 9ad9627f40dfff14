import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { useIntervalDescription, useRestockActions } from '../../hooks/restock/useRestock.js';
import { useRestockListCreation } from '../../hooks/restock/useRestockListCreation.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useStableCallback } from '../../hooks/common/useStableCallback.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { SectionHeading } from '../common/layout/SectionHeading.js';
import { Text } from '../common/Text.js';
import { SectionedList } from '../common/layout/SectionedList.js';
import { RestockHero } from './RestockHero.js';
import { RestockItemSheet } from './RestockItemSheet.js';
import { RestockRow } from './RestockRow.js';

/** Adds suggestions to `list`. Without one, adding creates a shopping list that holds them. */
export const RestockSuggestions = memo(function RestockSuggestions({ sections, list }) {
  const { t } = useTranslation('restock');
  const { addSuggestions, dismissSuggestion } = useRestockActions();
  const addToNewList = useRestockListCreation();
  const getEmoji = useItemEmoji();
  const describeInterval = useIntervalDescription();
  const itemSheet = useSheet();
  const [firstSection] = sections;

  function addSuggestionsToList(suggestions) {
    // The next suggestion moves into the place of an added one.
    absorbSecondTap();
    if (list) {
      addSuggestions({ list, suggestions });
    } else {
      addToNewList(suggestions);
    }
  }

  const addSuggestion = useStableCallback((suggestion) => addSuggestionsToList([suggestion]));

  function getAddLabel(count) {
    return list ? t('addAll', { count, listName: list.name }) : t('addToNewList', { count });
  }

  return (
    <>
      <SectionedList
        header={
          <RestockHero
            section={firstSection}
            list={list}
            actionLabel={getAddLabel(firstSection.values.length)}
            onAction={() => addSuggestionsToList(firstSection.values)}
          />
        }
        footer={
          <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
            {t('hint')}
          </Text>
        }
        sections={sections}
        getValueKey={(suggestion) => suggestion.normalizedName}
        renderHeading={({ key, emoji }) => <SectionHeading emoji={emoji} title={t(key)} />}
        renderValue={(suggestion) => (
          <RestockRow
            suggestion={suggestion}
            emoji={getEmoji(suggestion)}
            subtitle={describeInterval(suggestion)}
            addLabel={t('addItem', { name: suggestion.name })}
            onOpen={itemSheet.open}
            onAdd={addSuggestion}
          />
        )}
      />
      {itemSheet.value && (
        <RestockItemSheet
          suggestion={itemSheet.value}
          emoji={getEmoji(itemSheet.value)}
          addLabel={getAddLabel(1)}
          isOpen={itemSheet.isOpen}
          onClose={itemSheet.close}
          onAdd={() => addSuggestion(itemSheet.value)}
          onDismiss={() => dismissSuggestion(itemSheet.value)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  hint: { paddingTop: SPACING.lg },
});
