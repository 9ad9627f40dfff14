import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { Emoji } from '../Emoji.js';
import { Text } from '../Text.js';

export function SectionHeading({ emoji, title, style }) {
  return (
    <View style={[styles.heading, style]}>
      {emoji && <Emoji emoji={emoji} size={20} />}
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 6,
    paddingTop: SPACING.xs,
  },
});
