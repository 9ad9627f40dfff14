import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useSetting } from '../../hooks/common/useSetting.js';
import { useSyncEngine, useSyncState } from '../../hooks/sync/useSync.js';
import { usePendingCount, useRejectedRecords } from '../../hooks/sync/useSyncQueue.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { getSyncNotice } from './getSyncNotice.js';

// An ordinary edit is uploaded within this delay, so it shows no indicator.
const APPEARANCE_DELAY_MS = 2000;

const NOTICE_STYLES = {
  syncing: { color: 'textSecondary', icon: 'sync' },
  offline: { color: 'textSecondary', icon: 'cloud-offline' },
  error: { color: 'warning', icon: 'alert-circle' },
  rejected: { color: 'warning', icon: 'alert-circle' },
  needsSignIn: { color: 'warning', icon: 'pause-circle', isActionable: true },
  needsConsent: { color: 'warning', icon: 'pause-circle', isActionable: true },
};

function SyncNotice({ kind, fallback }) {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const { requireAccount } = useAccount();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { color, icon, isActionable } = NOTICE_STYLES[kind];
  if (!hasDelayElapsed && !isActionable) {
    return fallback;
  }

  const label = t(`indicator.${kind}`);
  const content = (
    <>
      <Icon name={icon} size={13} color={color} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </>
  );

  if (!isActionable) {
    return <View style={styles.notice}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label}
      hitSlop={SPACING.md}
      onPress={() => requireAccount(syncEngine.syncNow)}
      style={styles.notice}
    >
      {content}
      <Icon name="chevron-forward" size={13} color={color} />
    </Touchable>
  );
}

/** A line for a header: a notice about sync, or `fallback` while there is none. */
export function SyncIndicator({ fallback }) {
  const status = useSyncState((state) => state.status);
  const [isEnabled] = useSetting('syncEnabled');
  const pendingCount = usePendingCount();
  const rejectedRecords = useRejectedRecords();
  const kind = getSyncNotice({ status, isEnabled, pendingCount, rejectedRecords });
  return kind ? <SyncNotice kind={kind} fallback={fallback} /> : fallback;
}

const styles = StyleSheet.create({
  notice: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
