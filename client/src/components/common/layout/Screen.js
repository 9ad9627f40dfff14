import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useFocusedInputScroll } from '../../../hooks/common/forms/useFocusedInputScroll.js';
import { useSheetStore } from '../../../store/useSheetStore.js';
import { createDeferredComponent } from '../createDeferredComponent.js';
import { Background } from './Background.js';
import { ScrollFade } from './ScrollFade.js';

const Toast = createDeferredComponent('Toast');
const KeyboardSpacer = createDeferredComponent('KeyboardSpacer');
// A browser has no `KeyboardProvider`, without which each spacer would log a warning.
const TRACKS_KEYBOARD = Platform.OS !== 'web';

/** A whole screen: one `Pane` on the background. */
export function Screen(props) {
  return (
    <Background>
      <Pane {...props} />
    </Background>
  );
}

/**
 * A column of a fixed `header`, a body and a fixed `footer` that stays above the keyboard, the tab
 * bar and the home indicator. Pass `isScrollable={false}` when the body is its own list,
 * and `hasFades={false}` when that list draws its own `ScrollFade`s.
 * `toastEdge` is the edge of the body, 'top' or 'bottom', at which toasts appear.
 */
export function Pane({
  header,
  footer,
  isScrollable = true,
  hasFades = true,
  hasToast = true,
  toastEdge = 'bottom',
  style,
  children,
}) {
  const { scrollRef, contentRef, handleLayout } = useFocusedInputScroll();

  return (
    <View style={[styles.pane, style]}>
      {header}
      <View style={[styles.body, hasFades && styles.fadedBody]}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            innerViewRef={contentRef}
            onLayout={handleLayout}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {hasFades && <ScrollFade edge="top" />}
        {hasFades && <ScrollFade edge="bottom" />}
        {hasToast && <PaneToast edge={toastEdge} />}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <BottomSpacer />
    </View>
  );
}

/** Its own component, so that opening a sheet does not render every mounted pane. */
const PaneToast = memo(function PaneToast({ edge }) {
  const isFocused = useIsFocused();
  const hasOpenSheet = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  return isFocused && !hasOpenSheet && <Toast style={{ [edge]: SPACING.sm }} />;
});

const BottomSpacer = memo(function BottomSpacer() {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  // A hidden pane ignores the keyboard, each frame of which would lay out its list again.
  const hasSpacer = TRACKS_KEYBOARD && isFocused;
  return <View style={{ minHeight: bottomInset }}>{hasSpacer && <KeyboardSpacer />}</View>;
});

const styles = StyleSheet.create({
  pane: { flex: 1, maxWidth: SIZES.contentMaxWidth },
  body: { flex: 1 },
  // The top fade starts in the header's bottom padding.
  fadedBody: { marginTop: -SPACING.sm },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SIZES.topFade,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
