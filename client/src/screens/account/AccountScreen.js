import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/account/AccountCard.js';
import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet.js';
import { DeletedAccountNotice } from '../../components/account/DeletedAccountNotice.js';
import { DisplayNameRow } from '../../components/account/DisplayNameRow.js';
import { OtherDevicesRow } from '../../components/account/OtherDevicesRow.js';
import { PortalRow } from '../../components/account/PortalRow.js';
import { SignOutSheet } from '../../components/account/SignOutSheet.js';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { Row, RowGroup } from '../../components/common/controls/Row.js';
import { ConfirmSheet } from '../../components/common/layout/ConfirmSheet.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { useBillingPortal } from '../../hooks/account/usePlans.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useOtherDevicesSignOut } from '../../hooks/account/useAccountActions.js';
import { useRequestErrorHandler } from '../../hooks/account/useRequestErrorHandler.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';

function SessionEndedNotice({ onSignIn }) {
  const { t } = useTranslation('account');
  const isTokenRejected = useSessionState((state) => state.isTokenRejected);
  if (!isTokenRejected) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('account.sessionEndedTitle')}
      message={t('account.sessionEndedMessage')}
      action={{ label: t('account.signIn'), onPress: onSignIn }}
    />
  );
}

function OtherDevicesNotice() {
  const { t } = useTranslation('account');
  useAnnouncement(t('otherDevices.doneTitle'));
  return (
    <Notice
      role="status"
      icon="checkmark-circle"
      title={t('otherDevices.doneTitle')}
      message={t('otherDevices.doneMessage')}
    />
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { account, requireSignIn } = useAccount();
  const { openPortal } = useBillingPortal();
  const signOutSheet = useSheet();
  const deletionSheet = useSheet();
  const otherDevicesSheet = useSheet();
  const otherDevicesSignOut = useOtherDevicesSignOut();
  const handleRequestError = useRequestErrorHandler({ beforeSignIn: deletionSheet.close });
  const header = <ScreenHeader title={t('account.title')} />;

  function closeScreen() {
    signOutSheet.close();
    deletionSheet.close();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleDeletionError(error) {
    // After a sign-in the user confirms again, because it may be to a different account.
    handleRequestError(error, () => deletionSheet.open());
  }

  if (!account) {
    return (
      <Screen header={header}>
        <DeletedAccountNotice />
        <EmptyState
          emojis={['🔑']}
          title={t('account.signedOutTitle')}
          message={t('account.signedOutMessage')}
        >
          <Button label={t('account.signIn')} onPress={() => requireSignIn()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <AccountCard account={account} />
      <SessionEndedNotice onSignIn={() => requireSignIn()} />
      {otherDevicesSignOut.isSuccess && <OtherDevicesNotice />}
      <DisplayNameRow account={account} />
      <RowGroup>
        {openPortal && <PortalRow onPress={openPortal} />}
        <OtherDevicesRow signOut={otherDevicesSignOut} onPress={() => otherDevicesSheet.open()} />
        <Row
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => signOutSheet.open()}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trash-outline"
          color="error"
          title={t('deletion.action')}
          subtitle={t('deletion.actionDetail')}
          onPress={() => deletionSheet.open()}
        />
      </RowGroup>
      <SignOutSheet
        isOpen={signOutSheet.isOpen}
        onClose={signOutSheet.close}
        onSignedOut={closeScreen}
      />
      <ConfirmSheet
        isOpen={otherDevicesSheet.isOpen}
        onClose={otherDevicesSheet.close}
        onConfirm={() => otherDevicesSignOut.mutate()}
        emoji="📱"
        title={t('otherDevices.title')}
        message={t('otherDevices.message')}
        confirmLabel={t('otherDevices.confirm')}
      />
      <DeleteAccountSheet
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
        onDeleted={closeScreen}
        onError={handleDeletionError}
      />
    </Screen>
  );
}
