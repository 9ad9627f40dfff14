import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useColors } from '../../hooks/common/useColors.js';
import { hideToast, TOAST_DURATION_MS, useToastStore } from '../../store/useToastStore.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './controls/Touchable.js';

/** Shows the current toast. Only the focused screen or the top sheet renders one. */
export function Toast({ style }) {
  const colors = useColors();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, toast.shownAt + TOAST_DURATION_MS - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.inverseSurface }, style]}>
      <Icon name={toast.icon} color="onInverseSurface" />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable aria-label={toast.action.label} onPress={handleAction} style={styles.action}>
          <Text variant="label" color="onInverseSurface" style={styles.actionLabel}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...SHADOWS.floating,
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
