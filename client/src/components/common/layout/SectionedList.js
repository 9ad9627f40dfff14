import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useRowLimit } from '../../../hooks/common/useRowLimit.js';
import { GroupedRow } from './GroupedRow.js';

// The first layout renders and measures rows in passes of this size, by default 2.
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };
// FlashList's default on a phone, which it does not restore once the prop has been set.
const DRAW_DISTANCE = 250;

function flattenSections(sections, getValueKey) {
  return sections.flatMap((section) => [
    { type: 'heading', key: `heading/${section.key}`, section },
    ...section.values.map((value, index) => ({
      type: 'value',
      key: `value/${getValueKey(value)}`,
      value,
      isFirst: index === 0,
      isLast: index === section.values.length - 1,
    })),
  ]);
}

/** The scrolling body of a tab: a `header`, then a heading and a card for each `{ key, values }`. */
export function SectionedList({
  header,
  footer,
  sections,
  getValueKey,
  renderHeading,
  renderValue,
}) {
  const rowLimit = useRowLimit();
  const [isLoaded, setIsLoaded] = useState(false);
  const wasLimited = useDeferredValue(rowLimit < Infinity);
  // Only the visible rows are drawn in the first frame and while `rowLimit` applies. Under a header
  // that fills the screen, FlashList would also render all rows within its draw distance.
  const drawDistance = isLoaded && !wasLimited ? DRAW_DISTANCE : 0;

  function renderRow({ item: row }) {
    if (row.type === 'heading') {
      return <View style={styles.heading}>{renderHeading(row.section)}</View>;
    }
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {renderValue(row.value)}
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={flattenSections(sections, getValueKey).slice(0, rowLimit)}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      onLoad={() => setIsLoaded(true)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last row clear of a toast.
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SIZES.topFade,
    paddingBottom: SPACING.xxxl + SPACING.xl,
  },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
