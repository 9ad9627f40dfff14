import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme.js';

/** Holds one pane of the Lists tab, and calls `onActivate` when it is touched or gains focus. */
export function PaneFrame({ onActivate, style, children }) {
  return (
    <View onTouchStart={onActivate} onFocus={onActivate} style={[styles.frame, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', maxWidth: SIZES.contentMaxWidth },
});
