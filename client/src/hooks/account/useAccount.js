import { useNavigation } from '@react-navigation/native';
import { setContinuation } from '../../store/useContinuationStore.js';
import { useSession, useSessionState } from './useSession.js';

/**
 * `requireAccount(action)` runs `action` now, or after a sign-in. `requireSignIn(action)` always
 * opens sign-in. Close any open sheet first, because sheets are drawn above screens.
 */
export function useAccount() {
  const navigation = useNavigation();
  const session = useSession();
  const account = useSessionState((state) => state.account);

  function requireSignIn(action) {
    setContinuation('SignIn', action);
    navigation.navigate('SignIn');
  }

  function requireAccount(action) {
    // The last step of signing in asks what to do with another account's data.
    if (session.isSignInRequired() || session.isConsentPending()) {
      requireSignIn(action);
    } else {
      action();
    }
  }

  return { account, requireAccount, requireSignIn };
}
