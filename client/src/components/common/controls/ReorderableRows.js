import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { Text } from '../Text.js';
import { ReorderableRow } from './ReorderableRow.js';

/**
 * A scrolling list of `rows`, each `{ id, title, leading?, subtitle?, onEdit? }`, below `header`.
 * `onMove(fromIndex, toIndex)` is called after each move.
 */
export function ReorderableRows({ label, header, rows, onMove }) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();
  const [listHeight, setListHeight] = useState(0);

  function handleDragEnd({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) {
      onMove(fromIndex, toIndex);
    }
  }

  /** Moves a row without a drag: scrolls it into view and announces its new position. */
  function moveRow(fromIndex, toIndex) {
    onMove(fromIndex, toIndex);
    const averageRowHeight = listHeight / rows.length;
    scrollRef.current?.scrollTo({ y: Math.max(0, toIndex - 1) * averageRowHeight });
    AccessibilityInfo.announceForAccessibility(
      t('reorder.moved', {
        title: rows[fromIndex].title,
        position: toIndex + 1,
        count: rows.length,
      }),
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <View
        role="list"
        aria-label={label}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        <Sortable.Grid
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => (
            <ReorderableRow row={item} index={index} rowCount={rows.length} onMove={moveRow} />
          )}
          rowGap={SPACING.sm}
          scrollableRef={scrollRef}
          customHandle
          hapticsEnabled
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.03}
          inactiveItemOpacity={0.7}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={handleDragEnd}
        />
      </View>
      {Platform.OS === 'web' && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('reorder.keyboardHint')}
        </Text>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SIZES.topFade,
    paddingBottom: SPACING.xl,
  },
});
