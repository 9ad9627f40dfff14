import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Emoji } from '../Emoji.js';
import { Text } from '../Text.js';

/** The illustration and wording above one step of a flow. `emphasis` follows `message` in bold. */
export function StepHeading({ emoji, title, message, emphasis }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.heading}>
      {!isTextLarge && <Emoji emoji={emoji} size={80} style={styles.emoji} />}
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <View style={styles.message}>
        <Text variant="paragraph" color="textSecondary" isCentered>
          {message}
        </Text>
        {emphasis && <Text isCentered>{emphasis}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  emoji: { alignSelf: 'center', marginBottom: SPACING.xs },
  message: { paddingHorizontal: SPACING.sm },
});
