import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { Card } from '../common/Card.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

export function BuiltInCategories({ categories }) {
  return (
    <Card style={styles.card}>
      {categories.map(({ id, label, icon }) => (
        <View key={id} style={styles.category}>
          <Emoji emoji={icon} size={24} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, borderRadius: RADIUS.group },
  // Two columns, or one when large text needs the width.
  category: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
