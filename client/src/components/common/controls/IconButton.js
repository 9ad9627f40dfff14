import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { RADIUS, SIZES } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

/** A round button. `color` and `background` are colour tokens; a null `background` is none. */
export const IconButton = memo(function IconButton({
  label,
  color = 'text',
  background = 'surface',
  size = 44,
  iconSize = 22,
  style,
  ...props
}) {
  const colors = useColors();
  // As on a card: in the dark theme the surface alone is almost the background's colour.
  const borderStyle = background === 'surface' && {
    borderWidth: 1,
    borderColor: colors.cardBorder,
  };
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      containerColor={colors[background]}
      size={iconSize}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[styles.container, { width: size, height: size }, borderStyle, style]}
      contentStyle={styles.content}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // Clipping here would cut off the hit slop and the keyboard's focus ring.
  container: { margin: 0, overflow: 'visible', borderRadius: RADIUS.full },
  content: { borderRadius: RADIUS.full },
});
