import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

/** The heading of an aisle or of Done, which collapses its rows. `label` is for screen readers. */
export function GroupHeading({ title, label, itemCount, isExpanded, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={styles.heading}
    >
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {itemCount !== undefined && (
        <Text variant="label" color="textSecondary" isNumeric>
          {itemCount}
        </Text>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
