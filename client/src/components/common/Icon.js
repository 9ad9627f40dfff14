import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../hooks/common/useColors.js';

/** A decorative Ionicon. `color` is a colour token. */
export function Icon({ name, size = 22, color = 'textSecondary' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
