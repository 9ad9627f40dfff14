import { StyleSheet } from 'react-native';
import { SIZES } from '../../../constants/theme.js';
import { Icon } from '../Icon.js';
import { Touchable } from './Touchable.js';

/**
 * An icon button without a background, for the rows of a long list. `color` is a colour token.
 * Not Paper's IconButton, whose animated surface in every row makes a list slower to open.
 */
export function RowIconButton({ icon, label, color, iconSize, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
