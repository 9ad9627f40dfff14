import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useRowLimit } from '../../../hooks/common/useRowLimit.js';
import { GroupedRow } from './GroupedRow.js';
import { TabList } from './TabList.js';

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
    <TabList
      data={flattenSections(sections, getValueKey).slice(0, rowLimit)}
      isPartial={rowLimit < Infinity}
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
