import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_FONT_SCALES, RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useIsMotionReduced } from '../../hooks/common/useIsMotionReduced.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { dismissToast, expireToast, useToastStore } from '../../store/useToastStore.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const REDUCED_MOTION_THEME = { animation: { scale: 0 } };
const MAX_LINE_COUNT = 4;
// An action that leaves the message less than this width moves below it.
const MIN_MESSAGE_WIDTH = 170;

/** Shows the current toast. Only the focused screen or the top sheet renders one. */
export function Toast({ style }) {
  const toast = useToastStore((state) => state.toast);
  const isMotionReduced = useIsMotionReduced();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => expireToast(toast), toast.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }

  const action = toast.action && {
    ...toast.action,
    accessibilityLabel: toast.action.label,
    maxFontSizeMultiplier: MAX_FONT_SCALES.label,
    style: styles.action,
    contentStyle: styles.actionContent,
    labelStyle: styles.actionLabel,
  };

  return (
    <View role="alert" style={[styles.container, style]}>
      <Snackbar
        visible
        // `useAnnouncement` speaks the message on every platform.
        accessibilityLiveRegion="none"
        // Snackbar's own timer would start again each time the toast moves to another screen.
        duration={Infinity}
        action={action}
        // Snackbar calls this after the action, which may already have shown another toast.
        onDismiss={() => dismissToast(toast)}
        elevation={0}
        theme={isMotionReduced ? REDUCED_MOTION_THEME : undefined}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        contentStyle={styles.content}
      >
        <View style={styles.message}>
          {!isTextLarge && <Icon name={toast.icon} color="onInverseSurface" />}
          <Text variant="label" color="onInverseSurface" numberOfLines={MAX_LINE_COUNT}>
            {toast.message}
          </Text>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  // The caller positions the container, already inside the safe area.
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: {
    ...SHADOWS.floating,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: SIZES.button,
    margin: 0,
    borderRadius: RADIUS.control,
  },
  content: {
    minWidth: MIN_MESSAGE_WIDTH,
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    marginRight: SPACING.sm,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  action: { marginLeft: SPACING.md, marginRight: 0, borderRadius: RADIUS.control },
  actionContent: { minHeight: SIZES.button },
  actionLabel: { marginHorizontal: SPACING.lg, textDecorationLine: 'underline' },
});
