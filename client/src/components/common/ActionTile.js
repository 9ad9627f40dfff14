import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { Badge } from './Badge.js';
import { Emoji } from './Emoji.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A large tinted button in an `ActionGrid`. `tone` is primary, warning or ai. */
export function ActionTile({ emoji, title, subtitle, tone = 'ai', isLocked = false, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = [title, subtitle, isLocked && t('pro')].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.top}>
        <Emoji emoji={emoji} size={40} />
        {isLocked && <Badge label={t('pro')} color={tone} background="surface" />}
      </View>
      <Text>{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );
}

export function ActionGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', padding: 14, borderRadius: RADIUS.group },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
});
