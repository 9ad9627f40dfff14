import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Badge } from '../common/Badge.js';

const ACTIVE_STYLE = { icon: 'people', color: 'primary', background: 'primaryContainer' };
const PAUSED_STYLE = { icon: 'pause-circle', color: 'warning', background: 'warningContainer' };

export function SharedBadge({ label, isPaused }) {
  return <Badge label={label} style={styles.badge} {...(isPaused ? PAUSED_STYLE : ACTIVE_STYLE)} />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', marginVertical: 2, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
});
