import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { SPACING, TYPOGRAPHY } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/common/useAnnouncement.js';
import { Icon } from '../Icon.js';

// HelperText stops growing at 150% unless its limit is 0, which means none.
const NO_FONT_SCALE_LIMIT = 0;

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
        maxFontSizeMultiplier={NO_FONT_SCALE_LIMIT}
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
