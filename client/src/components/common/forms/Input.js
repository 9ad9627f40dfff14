import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../../constants/theme.js';
import { IsInSheetContext } from '../layout/Sheet.js';

/** An unframed, themed text input that works on a screen and in a sheet. */
export function Input({ style, ...props }) {
  const { colors, dark } = useTheme();
  // The sheet's input moves the sheet above the keyboard. It throws on blur in the browser.
  const isInDeviceSheet = useContext(IsInSheetContext) && Platform.OS !== 'web';
  const InputComponent = isInDeviceSheet ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows focus, so the browser's own outline is off.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
