import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Card } from '../common/layout/Card.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

export function BuiltInCategories({ categories }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {categories.map(({ id, label, icon }) => (
        <View key={id} style={[styles.category, { backgroundColor: colors.surfaceVariant }]}>
          <Emoji emoji={icon} size={20} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.group,
  },
  category: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
});
