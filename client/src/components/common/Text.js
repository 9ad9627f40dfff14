import { StyleSheet, Text as NativeText } from 'react-native';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../constants/theme.js';
import { createThemedStyles } from '../../hooks/common/createThemedStyles.js';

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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
