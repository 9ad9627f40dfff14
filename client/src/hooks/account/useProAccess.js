import { useNavigation } from '@react-navigation/native';
import { isProAt } from '@tallybag/common';
import { readStoredSession } from '../../session/storedSession.js';
import { setContinuation } from '../../store/useContinuationStore.js';
import { useSession, useSessionState } from './useSession.js';

/** Reads the stored entitlement at the time of a write, where a rendered value may be stale. */
export async function readIsPro(database) {
  const { entitlement } = await readStoredSession(database);
  return isProAt(entitlement, Date.now());
}

/**
 * `requirePro(reason, action)` runs `action` now, or after the paywall succeeds. Close any open
 * sheet first, because sheets are drawn above screens.
 */
export function useProAccess() {
  const navigation = useNavigation();
  const session = useSession();
  const isPro = useSessionState((state) => state.isPro);

  function requirePro(reason, action) {
    if (isProAt(session.store.getState().entitlement, Date.now())) {
      action();
      return;
    }
    setContinuation('Paywall', action);
    navigation.navigate('Paywall', { reason });
  }

  return { isPro, requirePro };
}
