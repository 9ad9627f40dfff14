import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from '../../hooks/common/useColors.js';

/** Paper's icon setting. `color` is a colour value. */
export function renderIonicon({ name, size, color }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** A decorative Ionicon. `color` is a colour token. */
export const Icon = memo(function Icon({ name, size = 22, color = 'textSecondary' }) {
  const colors = useColors();
  return renderIonicon({ name, size, color: colors[color] });
});
