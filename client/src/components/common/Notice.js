import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Chip } from './controls/Chip.js';
import { Emoji } from './Emoji.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * A tinted banner. `tone` is primary, warning, error or ai; `action` is `{ label, onPress }`.
 * Not Paper's Banner, which has no title and puts a one-line action on a row of its own.
 */
export function Notice({ tone = 'primary', icon, emoji, title, message, action, style, ...props }) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const backgroundColor = colors[`${tone}Container`];
  // The primary tint alone is almost the colour of a screen's background.
  const borderColor = tone === 'primary' ? colors.primaryBorder : backgroundColor;
  return (
    <View style={[styles.notice, { backgroundColor, borderColor }, style]} {...props}>
      {icon && !isTextLarge && <Icon name={icon} size={24} color={tone} />}
      {emoji && !isTextLarge && <Emoji emoji={emoji} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text color={tone === 'primary' ? 'text' : tone}>{title}</Text>
          {Boolean(message) && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Chip label={action.label} onPress={action.onPress} color={tone} background={null} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 15,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADIUS.group,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  // An action that needs more than the rest of the line wraps below the text.
  text: { flexGrow: 1, flexBasis: '68%' },
});
