import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme.js';

/** The browser's own field, which reports only complete values. */
export function BrowserDatePicker({ mode, value, label, theme, onChange, onClose }) {
  const { fontFamily, fontSize } = TYPOGRAPHY.body;
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      defaultValue={value}
      min={mode === 'date' ? '1970-01-01' : undefined}
      max={mode === 'date' ? '9999-12-31' : undefined}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        fontFamily,
        fontSize,
        minHeight: SIZES.touchTarget,
        paddingInline: SPACING.lg,
        border: `2px solid ${theme.colors.primary}`,
        borderRadius: RADIUS.control,
        outline: 'none',
        color: theme.colors.text,
        backgroundColor: theme.colors.surface,
        colorScheme: theme.dark ? 'dark' : 'light',
      }}
    />
  );
}
