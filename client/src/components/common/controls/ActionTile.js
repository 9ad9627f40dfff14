import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { Badge } from '../Badge.js';
import { Emoji } from '../Emoji.js';
import { Text } from '../Text.js';
import { PressableSurface } from './PressableSurface.js';

const CELL_PADDING = 5;

/**
 * A large tinted button in an `ActionGrid`. `tone` is primary, warning or ai; `badge` is a label.
 * Not Paper's Card, whose pressable view takes no role or label.
 */
export function ActionTile({ emoji, title, subtitle, tone = 'ai', badge, onPress }) {
  const label = [title, subtitle, badge].filter(Boolean).join(', ');
  return (
    <View style={styles.cell}>
      <PressableSurface
        aria-label={label}
        onPress={onPress}
        background={`${tone}Container`}
        style={styles.tile}
      >
        <Emoji emoji={emoji} size={40} style={styles.emoji} />
        <Text>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        {badge && <Badge label={badge} color={tone} background="surface" style={styles.badge} />}
      </PressableSurface>
    </View>
  );
}

export function ActionGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Two equal columns, or one when large text needs the width.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: CELL_PADDING },
  tile: { flexGrow: 1, padding: 14, borderRadius: RADIUS.group },
  emoji: { marginBottom: SPACING.sm },
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
