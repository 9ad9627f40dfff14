import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/common/useAnnouncement.js';
import { Icon } from '../Icon.js';

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle" size={16} color="error" />
      <HelperText
        type="error"
        padding="none"
        maxFontSizeMultiplier={MAX_FONT_SCALES.caption}
        style={styles.message}
      >
        {message}
      </HelperText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
  message: { ...TYPOGRAPHY.label, flexShrink: 1, paddingVertical: 0 },
});
