import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { PressableSurface } from './PressableSurface.js';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  danger: { background: 'error', content: 'onError' },
  ai: { background: 'ai', content: 'onAi' },
  hero: { background: 'heroPrimaryFill', content: 'onHeroFill' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
};

function getButtonColors(variant, isDisabled) {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return variantColors;
  }
  return { background: variantColors.background && 'disabledContainer', content: 'textSecondary' };
}

/** Not Paper's Button, which truncates its label to one line at large text sizes. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { background, content } = getButtonColors(variant, isDisabled);
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      color={content}
      background={background}
      style={[styles.button, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[content]} aria-hidden />}
      {icon && !isLoading && !isTextLarge && <Icon name={icon} size={20} color={content} />}
      <Text variant="button" color={content} isCentered>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
