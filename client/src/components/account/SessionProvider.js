import { SessionContext, useSessionLifecycle } from '../../hooks/account/useSession.js';

export function SessionProvider({ children }) {
  const session = useSessionLifecycle();
  return <SessionContext value={session}>{children}</SessionContext>;
}
