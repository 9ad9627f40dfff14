import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DOUBLE_TAP_DURATION_MS,
  endDoubleTapGuard,
  recordTouch,
  useDoubleTapStore,
} from '../../../store/useDoubleTapStore.js';

// Less than half the height of a row, so that a tap on the middle of the next row is outside it.
const RADIUS = 22;

function handleTouchCapture({ nativeEvent }) {
  recordTouch(nativeEvent);
  return false;
}

/** Wraps the whole app. After `absorbSecondTap`, an invisible view covers the last touch. */
export function DoubleTapGuard({ children }) {
  return (
    <View onStartShouldSetResponderCapture={handleTouchCapture} style={styles.container}>
      {children}
      <GuardedArea />
    </View>
  );
}

function GuardedArea() {
  const touch = useDoubleTapStore((state) => state.guardedTouch);

  useEffect(() => {
    if (!touch) {
      return undefined;
    }
    const remainingMs = touch.startedAt + DOUBLE_TAP_DURATION_MS - Date.now();
    const timer = setTimeout(endDoubleTapGuard, remainingMs);
    return () => clearTimeout(timer);
  }, [touch]);

  if (!touch) {
    return null;
  }
  return (
    <View
      testID="double-tap-guard"
      collapsable={false}
      style={[styles.area, { left: touch.x - RADIUS, top: touch.y - RADIUS }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  area: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
