import { SessionContext, useSessionLifecycle } from '../../hooks/useSession.js';

export function SessionProvider({ children }) {
  const session = useSessionLifecycle();
  return <SessionContext value={session}>{children}</SessionContext>;
}
