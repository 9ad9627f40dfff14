import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Icon } from '../Icon.js';
import { Touchable } from './Touchable.js';

/** A round button. `color` and `background` are colour tokens; a null `background` is none. */
export function IconButton({
  icon,
  label,
  color = 'text',
  background = 'surface',
  size = 44,
  iconSize = 22,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
