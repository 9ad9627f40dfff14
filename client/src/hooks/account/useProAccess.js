import { useNavigation } from '@react-navigation/native';
import { setContinuation } from '../../store/useContinuationStore.js';
import { useSession, useSessionState } from './useSession.js';

/**
 * `requirePro(reason, action)` runs `action` now, or after the paywall succeeds. Close any open
 * sheet first, because sheets are drawn above screens.
 */
export function useProAccess() {
  const navigation = useNavigation();
  const session = useSession();
  const isPro = useSessionState((state) => state.isPro);

  function requirePro(reason, action) {
    if (session.getState().isPro) {
      action();
      return;
    }
    setContinuation('Paywall', action);
    navigation.navigate('Paywall', { reason });
  }

  return { isPro, requirePro };
}
