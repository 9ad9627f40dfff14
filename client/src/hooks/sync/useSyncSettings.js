import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/useAccount.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useProAccess } from '../account/useProAccess.js';
import { useSyncEngine, useSyncState } from './useSync.js';
import { useNow } from '../account/useNow.js';

const MINUTE_MS = 60_000;
const CLOCK_INTERVAL_MS = 15_000;

function describeLastSync(t, { lastSyncAt, now }) {
  if (lastSyncAt === null) {
    return t('lastSync.never');
  }
  if (now - lastSyncAt < MINUTE_MS) {
    return t('lastSync.now');
  }
  return t('lastSync.past', { elapsedTime: formatDistanceStrict(lastSyncAt, now) });
}

/** The Sync switch in Settings: its value, its wording and its actions. */
export function useSyncSettings() {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const { status, isEnabled, lastSyncAt, sharedLists } = useSyncState();
  const { isPro, requirePro } = useProAccess();
  const { requireAccount } = useAccount();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { mutate: setEnabled } = useDatabaseMutation((database, value) =>
    syncEngine.setEnabled(value),
  );

  const isOn = isEnabled && status !== 'off';
  const hasJoinedList = Object.values(sharedLists).some(({ role }) => role === 'guest');
  const lastSyncText = describeLastSync(t, { lastSyncAt, now });

  function getStatusText() {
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
