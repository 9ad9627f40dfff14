import { findItemRow, isSameStore } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useSetItemStore } from '../../hooks/stores/useSetItemStore.js';
import { setSwipedItem, useSwipedItemStore } from '../../store/useSwipedItemStore.js';
import { Chip } from '../common/controls/Chip.js';
import { Text } from '../common/Text.js';

/**
 * While one of `items` is swiped, this replaces `children` with the other `storeNames`, so that a
 * swipe and a tap put the item in any store.
 */
export function StoreMoveBar({ items, storeNames, children }) {
  const { t } = useTranslation('stores');
  const colors = useColors();
  const setItemStore = useSetItemStore();
  const item = useSwipedItemStore(({ itemId }) =>
    itemId && storeNames.length > 0 ? findItemRow(items, itemId) : null,
  );

  function moveItem(store) {
    setSwipedItem(null);
    setItemStore({ itemId: item.id, store });
  }

  if (!item) {
    return children;
  }
  const otherStores = [...storeNames, null].filter((store) => !isSameStore(store, item.store));
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <Text variant="label" color="textSecondary" style={styles.label}>
          {t('moveTo')}
        </Text>
        {otherStores.map((store) => (
          <Chip
            key={store}
            label={store ?? t('any')}
            aria-label={t(store ? 'moveLabel' : 'moveToAnyLabel', { name: item.name, store })}
            color={store ? 'primary' : 'text'}
            background={store ? 'primaryContainer' : 'surfaceVariant'}
            onPress={() => moveItem(store)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...SHADOWS.floating, borderWidth: 2, borderRadius: RADIUS.sheet },
  scroll: { borderRadius: RADIUS.sheet },
  content: { minHeight: SIZES.row - 4, alignItems: 'center', gap: 6, padding: SPACING.xs },
  label: { marginLeft: SPACING.md, marginRight: SPACING.xs },
  chip: { maxWidth: undefined },
});
