import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createSession } from '../../session/createSession.js';
import { useServices } from '../common/useServices.js';
import { useSetting } from '../common/useSetting.js';

export const SessionContext = createContext(null);

/** Creates the app's one session, and runs it for as long as the caller is mounted. */
export function useSessionLifecycle() {
  const services = useServices();
  const [account] = useSetting('account');
  const [entitlement] = useSetting('entitlement');
  const [session] = useState(() => createSession(services, { account, entitlement }));

  useEffect(() => {
    session.start();
    return session.stop;
  }, [session]);

  useEffect(
    () => services.appState.subscribe((state) => session.setForeground(state !== 'background')),
    [services, session],
  );

  return session;
}

export function useSession() {
  return useContext(SessionContext);
}

/** Selects from `{ account, entitlement, isPro, subscriptionStatus, isTokenRejected }`. */
export function useSessionState(selector) {
  const { subscribe, getState } = useSession();
  return useSyncExternalStore(subscribe, () => selector(getState()));
}
