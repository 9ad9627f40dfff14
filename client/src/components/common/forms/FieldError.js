import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/common/useAnnouncement.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="label" color="error">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
