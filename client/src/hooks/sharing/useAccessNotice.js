import { useAccount } from '../account/useAccount.js';
import { useProAccess } from '../account/useProAccess.js';
import { useSetting } from '../common/useSetting.js';
import { useSyncEngine } from '../sync/useSync.js';
import { useSharedList } from './useSharedList.js';

/** Returns why a shared list does not sync as `{ kind, resolve? }`, or null when it does. */
export function useAccessNotice(list) {
  const syncEngine = useSyncEngine();
  const sharedList = useSharedList(list.id);
  const [isSyncEnabled] = useSetting('syncEnabled');
  const { account, requireAccount } = useAccount();
  const { requirePro } = useProAccess();

  if (!sharedList && list.role !== 'guest') {
    return null;
  }
  if (!account) {
    return { kind: 'signedOut', resolve: () => requireAccount(syncEngine.syncNow) };
  }
  if (sharedList?.isPaused) {
    return list.role === 'guest'
      ? { kind: 'guestPaused' }
      : { kind: 'ownerPaused', resolve: () => requirePro('sharing', syncEngine.syncNow) };
  }
  if (!isSyncEnabled) {
    return { kind: 'syncOff', resolve: () => syncEngine.setEnabled(true) };
  }
  return null;
}
