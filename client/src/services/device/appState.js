import { AppState } from 'react-native';

/**
 * `subscribe(listener)` passes 'active', 'background' or, during a brief interruption on iOS such
 * as a permission prompt, 'inactive'. It returns the function that unsubscribes.
 */
export const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
