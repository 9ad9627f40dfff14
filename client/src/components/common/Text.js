import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { MAX_FONT_SCALES } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

/** `variant` is a key of `TYPOGRAPHY` and `color` a colour token. `isNumeric` aligns digits. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isNumeric = false,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
