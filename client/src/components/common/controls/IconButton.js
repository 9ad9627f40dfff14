import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Icon } from '../Icon.js';
import { PressableSurface } from './PressableSurface.js';

/**
 * A round button. `color` and `background` are colour tokens; a null `background` is none.
 * Not Paper's IconButton, whose animated surface is slow to mount.
 */
export const IconButton = memo(function IconButton({
  icon,
  label,
  color = 'text',
  background = 'surface',
  size = 44,
  iconSize = 22,
  disabled,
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
    <View
      style={[
        styles.container,
        { width: size, height: size, backgroundColor: colors[background] },
        borderStyle,
        style,
      ]}
    >
      <PressableSurface
        aria-label={label}
        centered
        color={color}
        disabled={disabled}
        hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
        style={styles.content}
        {...props}
      >
        <Icon name={icon} size={iconSize} color={disabled ? 'textSecondary' : color} />
      </PressableSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  // The background is here, so that a browser's hover tint shows above it.
  container: { borderRadius: RADIUS.full },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
