import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Emoji } from '../common/Emoji.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';
import { ExpandableGroup } from './ExpandableGroup.js';

/** `totals` are `{ id, totalMinor }`, largest first. `describeId(id)` returns `{ label, icon }`. */
export function TotalsCard({ label, totals, currency, describeId }) {
  const { formatMoney } = useFormatters(currency);
  return (
    <ExpandableGroup
      label={label}
      values={totals}
      renderValue={({ id, totalMinor }) => (
        <TotalRow
          key={id ?? 'none'}
          description={describeId(id)}
          amount={formatMoney(totalMinor)}
          fraction={totalMinor / totals[0].totalMinor}
        />
      )}
    />
  );
}

function TotalRow({ description, amount, fraction }) {
  return (
    <View accessible style={styles.row}>
      <Emoji emoji={description.icon} />
      <View style={styles.body}>
        <View style={styles.text}>
          <Text>{description.label}</Text>
          <Text isNumeric>{amount}</Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: SPACING.xs },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
