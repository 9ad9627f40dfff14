import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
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
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={24} color={tone} />}
      {emoji && <Emoji emoji={emoji} />}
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
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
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
