import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { FieldError } from './FieldError.js';
import { Input } from './Input.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/**
 * A labelled input with its error below, and `prefix`, such as "$", before its text. With `isSearch`,
 * the label is the placeholder, after a magnifier. Other props go to the input.
 * Not Paper's TextInput, whose floating label is truncated to one line.
 */
export function TextField({
  ref,
  label,
  error,
  prefix,
  leading,
  trailing,
  textVariant = 'body',
  isCentered = false,
  isSearch = false,
  onBlur,
  style,
  frameStyle,
  ...inputProps
}) {
  const colors = useColors();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  const backgroundColor = isFocused ? colors.surface : colors.surfaceVariant;
  const validBorderColor = isFocused ? colors.primary : backgroundColor;

  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          { backgroundColor, borderColor: error ? colors.error : validBorderColor },
          frameStyle,
        ]}
      >
        {isSearch ? <Icon name="search" size={20} /> : leading}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={[styles.content, isSearch && styles.searchContent]}
        >
          {!isSearch && (
            <Text variant="caption" color="textSecondary" isCentered={isCentered} aria-hidden>
              {label}
            </Text>
          )}
          <View style={styles.value}>
            {prefix && (
              <Text variant={textVariant} color="textSecondary" aria-hidden>
                {prefix}
              </Text>
            )}
            <Input
              ref={inputRef}
              aria-label={label}
              placeholder={isSearch ? label : undefined}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur?.();
              }}
              maxFontSizeMultiplier={MAX_FONT_SCALES[textVariant]}
              style={[
                styles.input,
                textVariant !== 'body' && TYPOGRAPHY[textVariant],
                isCentered && styles.centered,
              ]}
              {...inputProps}
            />
          </View>
        </Pressable>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1, paddingVertical: 7 },
  searchContent: { paddingVertical: 14, paddingLeft: SPACING.sm },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: { flex: 1, minHeight: 22 },
  centered: { textAlign: 'center' },
});
