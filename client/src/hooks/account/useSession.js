import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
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

  useEffect(() => {
    // 'inactive' is a brief interruption on iOS, such as a permission prompt.
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, [session]);

  return session;
}

export function useSession() {
  return useContext(SessionContext);
}

/** Selects from `{ account, entitlement, isPro, subscriptionStatus, isTokenRefused }`. */
export function useSessionState(selector) {
  return useStore(useSession().store, selector);
}
