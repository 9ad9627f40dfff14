import { useSetting } from '../common/useSetting.js';
import { useLastSyncTime } from '../sync/useLastSyncTime.js';
import { useSession, useSessionState } from './useSession.js';

/** `kind` is 'downloading', 'notDownloaded', 'tooLarge', 'downloaded', 'paused', or null. */
export function useLapseNotice() {
  const { refreshAccount } = useSession();
  const hasLapsed = useSessionState(
    ({ account, subscriptionStatus, isPaymentPending }) =>
      account !== null && subscriptionStatus === 'lapsed' && !isPaymentPending,
  );
  const expiresAt = useSessionState((state) => state.entitlement.expiresAt);
  const isDownloading = useSessionState((state) => state.isDownloading);
  const isExportTooLarge = useSessionState((state) => state.isExportTooLarge);
  const [isSyncEnabled] = useSetting('syncEnabled');
  const [listCount] = useSetting('downloadedListCount');
  const [dismissedLapseTime, setDismissedLapseTime] = useSetting('dismissedLapseTime');
  const lastSyncAt = useLastSyncTime();

  function getKind() {
    if (!hasLapsed || !isSyncEnabled || lastSyncAt === undefined) {
      return null;
    }
    // A device that has synced since its sign-in has the lists already.
    const areListsMissing = listCount === null && lastSyncAt === null;
    if (areListsMissing && isExportTooLarge) {
      return 'tooLarge';
    }
    if (areListsMissing) {
      return isDownloading ? 'downloading' : 'notDownloaded';
    }
    if (dismissedLapseTime === expiresAt) {
      return null;
    }
    return listCount > 0 ? 'downloaded' : 'paused';
  }

  return {
    kind: getKind(),
    listCount,
    retry: () => refreshAccount(),
    dismiss: () => setDismissedLapseTime(expiresAt),
  };
}
