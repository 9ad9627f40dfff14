import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useDeferredComponents } from '../../hooks/common/useDeferredComponents.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { createDeferredComponent } from './createDeferredComponent.js';
import { Emoji } from './Emoji.js';
import { Text } from './Text.js';

const BrandMark = createDeferredComponent('BrandMark');

/**
 * An illustration of one to three `emojis`, a title, a message and action buttons as children. A
 * null first emoji is the brand's bag. At large text the illustration gives its space to the rest.
 */
export function EmptyState({ emojis, title, message, children }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.container}>
      {!isTextLarge && <Illustration emojis={emojis} />}
      <Text role="heading" variant="headline" isCentered style={styles.text}>
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function Illustration({ emojis: [mainEmoji, leftEmoji, rightEmoji] }) {
  const colors = useColors();
  const hasBrandMark = Boolean(useDeferredComponents());
  return (
    <View
      testID="illustration"
      style={[
        styles.circle,
        { backgroundColor: colors.surface, borderColor: colors.primaryContainer },
        !mainEmoji && !hasBrandMark && styles.hidden,
      ]}
    >
      {mainEmoji ? <Emoji emoji={mainEmoji} size={104} /> : <BrandMark size={112} />}
      {leftEmoji && <Emoji emoji={leftEmoji} size={50} style={styles.leftEmoji} />}
      {rightEmoji && <Emoji emoji={rightEmoji} size={50} style={styles.rightEmoji} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  circle: {
    width: 200,
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderWidth: 16,
    borderRadius: RADIUS.full,
  },
  leftEmoji: { position: 'absolute', top: 6, left: -24, transform: [{ rotate: '-12deg' }] },
  rightEmoji: { position: 'absolute', bottom: 6, right: -24, transform: [{ rotate: '12deg' }] },
  text: { flexShrink: 0, maxWidth: 340 },
  // Until the bag has loaded, the circle would be empty.
  hidden: { opacity: 0 },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
});
