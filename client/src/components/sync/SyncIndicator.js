import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useSetting } from '../../hooks/common/useSetting.js';
import { useSyncEngine, useSyncState } from '../../hooks/sync/useSync.js';
import { usePendingCount, useRejectedRecords } from '../../hooks/sync/useSyncQueue.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { getSyncNotice } from './getSyncNotice.js';

// An ordinary edit is uploaded within this delay, so it shows no indicator.
const APPEARANCE_DELAY_MS = 2000;

const NEUTRAL_COLORS = { color: 'textSecondary', background: 'surface' };
const WARNING_COLORS = { color: 'warning', background: 'warningContainer' };
const NOTICE_STYLES = {
  syncing: { ...NEUTRAL_COLORS, icon: 'sync' },
  offline: { ...NEUTRAL_COLORS, icon: 'cloud-offline' },
  error: { ...WARNING_COLORS, icon: 'alert-circle' },
  rejected: { ...WARNING_COLORS, icon: 'alert-circle' },
  needsSignIn: { ...WARNING_COLORS, icon: 'pause-circle', isActionable: true },
  needsConsent: { ...WARNING_COLORS, icon: 'pause-circle', isActionable: true },
};

function SyncPill({ kind, isInline, fallback = null }) {
  const { t } = useTranslation('sync');
  const colors = useColors();
  const syncEngine = useSyncEngine();
  const { requireAccount } = useAccount();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { color, background, icon, isActionable } = NOTICE_STYLES[kind];
  if (!hasDelayElapsed && !isActionable) {
    return fallback;
  }

  const label = t(`indicator.${kind}`);
  const pillStyle = [
    styles.label,
    !isInline && [
      styles.pill,
      { backgroundColor: colors[background], borderColor: colors.divider },
    ],
  ];
  const content = (
    <>
      <Icon name={icon} size={13} color={color} />
      <Text variant="tab" color={color} numberOfLines={isInline ? 1 : undefined}>
        {label}
      </Text>
    </>
  );

  if (!isActionable) {
    return <View style={[pillStyle, styles.nonInteractive]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label}
      hitSlop={SPACING.md}
      onPress={() => requireAccount(syncEngine.syncNow)}
      style={pillStyle}
    >
      {content}
      <Icon name="chevron-forward" size={13} color={color} />
    </Touchable>
  );
}

/**
 * A pill over the lower edge of a header. It has no layout height, so it never shifts a row. With
 * `isInline` it is a plain line, for a header's subtitle, and renders `fallback` while it has no notice.
 */
export function SyncIndicator({ isInline = false, fallback = null }) {
  const status = useSyncState((state) => state.status);
  const [isEnabled] = useSetting('syncEnabled');
  const pendingCount = usePendingCount();
  const rejectedRecords = useRejectedRecords();
  const kind = getSyncNotice({ status, isEnabled, pendingCount, rejectedRecords });
  if (isInline) {
    return kind ? <SyncPill kind={kind} isInline fallback={fallback} /> : fallback;
  }
  return (
    <View style={styles.anchor}>
      <View style={styles.overlay}>{kind && <SyncPill kind={kind} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1 },
  overlay: {
    position: 'absolute',
    top: -6,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pill: {
    ...SHADOWS.card,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  nonInteractive: { pointerEvents: 'none' },
});
