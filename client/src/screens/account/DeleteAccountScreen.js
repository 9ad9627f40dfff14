import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet.js';
import { LegalLinks } from '../../components/account/LegalLinks.js';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { Text } from '../../components/common/Text.js';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useRequestErrorHandler } from '../../hooks/account/useRequestErrorHandler.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';

/** The page at /delete-account, for someone who no longer has the phone app. */
export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { account, requireAccount } = useAccount();
  const sheet = useSheet();
  const handleRequestError = useRequestErrorHandler({ beforeSignIn: sheet.close });
  const [isDeleted, setIsDeleted] = useState(false);
  const openSheet = () => sheet.open();

  function handleDeleted() {
    sheet.close();
    setIsDeleted(true);
  }

  return (
    <Screen header={<ScreenHeader dismissal="close" />} hasToast={!isDeleted}>
      {isDeleted ? (
        <EmptyState emojis={['✅']} title={t('deletion.done')} message={t('deletionPage.done')} />
      ) : (
        <EmptyState emojis={['🗑️']} title={t('deletionPage.title')} message={t('deletion.message')}>
          {account && (
            <Text isCentered>
              {t('deletionPage.account', { email: addEmailBreaks(account.email) })}
            </Text>
          )}
          <Button
            label={t(account ? 'deletion.action' : 'deletionPage.signIn')}
            variant={account ? 'danger' : 'primary'}
            onPress={() => requireAccount(openSheet)}
          />
        </EmptyState>
      )}
      <LegalLinks />
      <DeleteAccountSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDeleted={handleDeleted}
        onError={(error) => handleRequestError(error, openSheet)}
      />
    </Screen>
  );
}
