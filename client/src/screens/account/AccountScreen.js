import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/account/AccountCard.js';
import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet.js';
import { PortalRow } from '../../components/account/PortalRow.js';
import { SignOutSheet } from '../../components/account/SignOutSheet.js';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { Row, RowGroup } from '../../components/common/controls/Row.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { useBillingPortal } from '../../hooks/account/usePlans.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useRequestErrorHandler } from '../../hooks/account/useRequestErrorHandler.js';
import { useSessionState } from '../../hooks/account/useSession.js';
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

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { account, requireSignIn } = useAccount();
  const { openPortal } = useBillingPortal();
  const signOutSheet = useSheet();
  const deletionSheet = useSheet();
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
      <AccountCard email={account.email} />
      <SessionEndedNotice onSignIn={() => requireSignIn()} />
      <RowGroup>
        {openPortal && <PortalRow onPress={openPortal} />}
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
      <DeleteAccountSheet
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
        onDeleted={closeScreen}
        onError={handleDeletionError}
      />
    </Screen>
  );
}
