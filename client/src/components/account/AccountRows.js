import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useBillingPortal } from '../../hooks/account/usePlans.js';
import { useRestore } from '../../hooks/account/useRestore.js';
import { useSyncSettings } from '../../hooks/sync/useSyncSettings.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { PortalRow } from './PortalRow.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { SwitchRow } from '../common/controls/SwitchRow.js';

const SYNC_ICONS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  needsSignIn: 'pause-circle-outline',
  needsConsent: 'pause-circle-outline',
  paused: 'pause-circle-outline',
};

function SyncActionRow({ sync }) {
  const { t } = useTranslation('sync');
  const requiresUserAction = sync.status === 'needsSignIn' || sync.status === 'needsConsent';
  // The switch shows the last sync time when nothing is wrong.
  const hasSyncFailure = sync.status in SYNC_ICONS;
  return (
    <Row
      icon={requiresUserAction ? 'log-in-outline' : 'refresh-outline'}
      color={requiresUserAction ? 'warning' : undefined}
      title={t(requiresUserAction ? `actions.${sync.status}` : 'actions.syncNow')}
      subtitle={hasSyncFailure ? sync.lastSyncText : undefined}
      trailing={sync.status === 'syncing' && <ActivityIndicator size={18} aria-hidden />}
      hasChevron={requiresUserAction}
      onPress={sync.syncNow}
    />
  );
}

function RestoreRow() {
  const { t } = useTranslation('account');
  const { restorePurchases, isRestoring } = useRestore({
    onRestored: () => showToast({ message: t('restore.restored') }),
    onFailure: ({ title, message }) => showErrorToast(`${title}. ${message}`),
  });
  return (
    <Row
      icon="receipt-outline"
      title={t('restore.action')}
      trailing={isRestoring && <ActivityIndicator size={18} aria-hidden />}
      aria-busy={isRestoring}
      disabled={isRestoring}
      onPress={restorePurchases}
    />
  );
}

export function AccountRows() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { account, requireSignIn } = useAccount();
  const sync = useSyncSettings();
  const { openPortal } = useBillingPortal();

  return (
    <RowGroup>
      <Row
        icon="person-outline"
        title={t(account ? 'settingsRow.account' : 'settingsRow.signIn')}
        subtitle={account ? addEmailBreaks(account.email) : t('settingsRow.signInDetail')}
        hasChevron
        onPress={() => (account ? navigation.navigate('Account') : requireSignIn())}
      />
      <SwitchRow
        icon={SYNC_ICONS[sync.status] ?? 'sync-outline'}
        title={t('sync:title')}
        subtitle={sync.statusText}
        value={sync.isOn}
        onValueChange={sync.setIsOn}
      />
      {sync.isOn && <SyncActionRow sync={sync} />}
      <RestoreRow />
      {openPortal && <PortalRow onPress={openPortal} />}
    </RowGroup>
  );
}
