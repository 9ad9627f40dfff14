import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { includesJoinedList } from '../../database/sharing/sharedLists.js';
import { useAccount } from '../account/useAccount.js';
import { useProAccess } from '../account/useProAccess.js';
import { useSessionState } from '../account/useSession.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useSetting } from '../common/useSetting.js';
import { useSharedLists } from '../sharing/useSharedList.js';
import { useLastSyncTime } from './useLastSyncTime.js';
import { useNow } from './useNow.js';
import { useSyncEngine, useSyncState } from './useSync.js';

const MINUTE_MS = 60_000;
const CLOCK_INTERVAL_MS = 15_000;

function describeLastSync(t, { lastSyncAt, now }) {
  if (lastSyncAt === undefined) {
    return undefined;
  }
  if (lastSyncAt === null) {
    return t('lastSync.never');
  }
  if (now - lastSyncAt < MINUTE_MS) {
    return t('lastSync.now');
  }
  return t('lastSync.past', { elapsedTime: formatDistanceStrict(lastSyncAt, now) });
}

/** The Sync switch in Settings: its value, its text and its actions. */
export function useSyncSettings() {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const status = useSyncState((state) => state.status);
  const [isEnabled] = useSetting('syncEnabled');
  const lastSyncAt = useLastSyncTime();
  const hasJoinedList = useSharedLists(includesJoinedList);
  const { isPro, requirePro } = useProAccess();
  const hasLapsed = useSessionState((state) => state.subscriptionStatus === 'lapsed');
  const { requireAccount } = useAccount();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { mutate: setEnabled } = useDatabaseMutation((database, value) =>
    syncEngine.setEnabled(value),
  );

  const isOn = isEnabled && status !== 'off';
  const lastSyncText = describeLastSync(t, { lastSyncAt, now });

  function getStatusText() {
    if (!isOn && isEnabled && hasLapsed) {
      return t('status.paused');
    }
    if (!isOn) {
      return t(isPro || hasJoinedList ? 'status.off' : 'status.locked');
    }
    return status === 'idle' ? lastSyncText : t(`status.${status}`);
  }

  function setIsOn(shouldTurnOn) {
    const turnOn = () => requireAccount(() => setEnabled(true));
    if (!shouldTurnOn) {
      setEnabled(false);
    } else if (hasJoinedList) {
      turnOn();
    } else {
      requirePro('sync', turnOn);
    }
  }

  return {
    isOn,
    setIsOn,
    status,
    statusText: getStatusText(),
    lastSyncText,
    syncNow: () => requireAccount(syncEngine.syncNow),
  };
}
