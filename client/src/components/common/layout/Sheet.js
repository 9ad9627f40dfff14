import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, memo, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { useDismissal } from '../../../hooks/common/sheets/useDismissal.js';
import { useFocusedInputScroll } from '../../../hooks/common/forms/useFocusedInputScroll.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import {
  useDialogKeyboardFocus,
  useScreenReaderFocus,
} from '../../../hooks/common/sheets/useSheetFocus.js';
import { absorbSecondTap } from '../../../store/useDoubleTapStore.js';
import { registerSheet, useSheetStore } from '../../../store/useSheetStore.js';
import { IconButton } from '../controls/IconButton.js';
import { Text } from '../Text.js';
import { Toast } from '../Toast.js';
import { ScrollFade } from './ScrollFade.js';

const ANIMATION = { duration: 220 };
const BACKDROP_OPACITY = 0.5;

export const IsInSheetContext = createContext(false);

/**
 * A bottom sheet that fits its content and scrolls when that is taller than the screen. The
 * children mount when it opens; keep input state in them. `label` names it for screen readers.
 */
export function Sheet({ isOpen, ...props }) {
  const portalId = useId();
  const [previousIsOpen, setPreviousIsOpen] = useState(isOpen);
  const [isClosing, setIsClosing] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (isOpen !== previousIsOpen) {
    setPreviousIsOpen(isOpen);
    setIsClosing(!isOpen);
    setOpenCount(isOpen ? openCount + 1 : openCount);
  }

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setIsClosing(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!isOpen && !isClosing) {
    return null;
  }
  // The portal host renders all sheets as siblings, so the key must be unique among them.
  return (
    <Portal>
      <SheetOverlay key={`${portalId}:${openCount}`} isOpen={isOpen} {...props} />
    </Portal>
  );
}

function SheetOverlay({ isOpen, onClose, label, ...panelProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetId = useId();
  const sheetRef = useRef(null);
  const isTopSheet = useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));
  const dialogRef = useDialogKeyboardFocus({ isOpen, isActive: isTopSheet });
  useDismissal(isTopSheet, onClose);

  useEffect(() => {
    absorbSecondTap();
    Keyboard.dismiss();
    backdropOpacity.set(withTiming(isOpen ? BACKDROP_OPACITY : 0, ANIMATION));
    if (!isOpen) {
      sheetRef.current?.close();
      return undefined;
    }
    return registerSheet(sheetId);
  }, [backdropOpacity, isOpen, sheetId]);

  const marginHorizontal = Math.max(0, (width - SIZES.contentMaxWidth) / 2);

  return (
    <View
      ref={dialogRef}
      role="dialog"
      tabIndex={-1}
      collapsable={false}
      aria-label={label}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      inert={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.dialog, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <SheetPanel
        sheetRef={sheetRef}
        isOpen={isOpen}
        onClose={onClose}
        marginHorizontal={marginHorizontal}
        {...panelProps}
      />
      {isTopSheet && <Toast style={{ top: insets.top + SPACING.sm, marginHorizontal }} />}
    </View>
  );
}

/** Memoized, because `SheetOverlay` renders again as soon as it has become the top sheet. */
const SheetPanel = memo(function SheetPanel({
  sheetRef,
  isOpen,
  onClose,
  marginHorizontal,
  isDraggable = true,
  hasNestedScroll = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef, handleLayout } = useFocusedInputScroll();
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={isDraggable}
      // Changing this prop remounts the content, so it cannot follow `isDraggable`.
      enableContentPanningGesture={!hasNestedScroll}
      keyboardBlurBehavior="restore"
      onClose={() => isOpen && onClose()}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      style={{ marginHorizontal }}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
      >
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
      <ScrollFade edge="top" color="surface" style={styles.fade} />
    </BottomSheet>
  );
});

function SheetBackground({ style }) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const colors = useColors();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/**
 * A sheet's heading, with an optional picture before it and `actions` after it. With `onClose` it
 * ends in a close button, since a tall sheet leaves no backdrop to tap.
 */
export function SheetTitle({ title, subtitle, leading, actions, closeLabel, onClose }) {
  const { t } = useTranslation();
  const titleRef = useScreenReaderFocus();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.title}>
      {!isTextLarge && leading}
      <View ref={titleRef} accessible style={styles.titleText}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {onClose && (
        <View style={styles.actions}>
          {actions}
          <IconButton
            icon="close"
            label={closeLabel ?? t('cancel')}
            color="textSecondary"
            background={null}
            onPress={() => onClose()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { outlineStyle: 'solid', outlineWidth: 0 },
  // The second tap of a double tap reaches neither the sheet's buttons nor the screen below.
  closing: { pointerEvents: 'box-only' },
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 2 },
  handle: { width: 40, height: 4, borderRadius: RADIUS.full, opacity: 0.5 },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SIZES.topFade },
  // The margin keeps it inside the rounded corners.
  fade: { marginHorizontal: SPACING.md },
  title: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleText: { flex: 1 },
  actions: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
    marginVertical: -2,
  },
});
