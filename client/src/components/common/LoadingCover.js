import { StyleSheet, View } from 'react-native';
import { LoadingState } from './LoadingState.js';

/** Shows `LoadingState` in place of its children, which stay mounted and keep their layout. */
export function LoadingCover({ isLoading, children }) {
  return (
    <View style={styles.container}>
      <View
        aria-hidden={isLoading}
        inert={isLoading}
        collapsable={false}
        style={[styles.container, isLoading && styles.hidden]}
      >
        {children}
      </View>
      {isLoading && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
