import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';

export function DoneHeading({ doneCount, isExpanded, onPress }) {
  const { t } = useTranslation('items');
  return (
    <Touchable
      aria-label={t('list.doneLabel', { count: doneCount })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.heading}
    >
      <Icon name="checkmark-circle" color="primary" />
      <Text variant="label" color="textSecondary" style={styles.title}>
        {t('list.done', { count: doneCount })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
