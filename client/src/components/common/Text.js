import { StyleSheet, Text as NativeText } from 'react-native';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

const stylesByColor = new Map();

/** Creates each colour's style at its first use: all tokens of both themes would slow the launch. */
function getColorStyle(color) {
  if (!stylesByColor.has(color)) {
    stylesByColor.set(color, StyleSheet.create({ text: { color } }).text);
  }
  return stylesByColor.get(color);
}

/**
 * `variant` is a key of `TYPOGRAPHY` and `color` a colour token. `isNumeric` aligns digits.
 * Not Paper's Text, whose extra component and inline font styles slow every row of a list.
 */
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
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        variantStyles[variant],
        getColorStyle(colors[color]),
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
