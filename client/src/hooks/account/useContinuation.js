import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { setContinuation, useContinuationStore } from '../../store/useContinuationStore.js';

/**
 * Returns the function that closes the calling screen and resumes the action that opened it.
 * Leaving the screen in any other way discards that action.
 */
export function useContinuation() {
  const navigation = useNavigation();
  const { name: routeName } = useRoute();

  useEffect(() => () => setContinuation(routeName, null), [routeName]);

  return function resumeAction() {
    // A request can finish after the user has left the screen.
    if (!navigation.isFocused()) {
      return;
    }
    const action = useContinuationStore.getState()[routeName];
    navigation.goBack();
    action?.();
  };
}
