import { Avatar as PaperAvatar } from 'react-native-paper';
import { TYPOGRAPHY } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

/**
 * The decorative initial of `name` on a circle. `variant` is a key of `TYPOGRAPHY`; `color` and
 * `background` are colour tokens.
 */
export function Avatar({ name, size, variant, color, background }) {
  const colors = useColors();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={[...name][0].toUpperCase()}
      size={size}
      color={colors[color]}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: colors[background] }}
      labelStyle={TYPOGRAPHY[variant]}
    />
  );
}
