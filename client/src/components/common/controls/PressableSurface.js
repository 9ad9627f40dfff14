import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../../../hooks/common/useColors.js';
import { handleSpaceKey } from './handleSpaceKey.js';

// 12% as the alpha digits of a hex colour, the opacity of the ripple on Paper's own controls.
const RIPPLE_ALPHA = '1F';

/**
 * The base of a control with a shape of its own, which a press tints in the colour of its content.
 * `color` and `background` are colour tokens; without `background` it is transparent.
 */
export function PressableSurface({
  role = 'button',
  color = 'text',
  background,
  onPress,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  return (
    <TouchableRipple
      role={role}
      // Clips the ripple to the rounded corners.
      borderless
      rippleColor={colors[color] + RIPPLE_ALPHA}
      onPress={onPress}
      onKeyDown={(event) => handleSpaceKey(event, { role, onPress })}
      style={[background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {/* TouchableRipple takes exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
