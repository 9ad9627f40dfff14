import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalOnlySummary, useSignOut } from '../../hooks/account/useAccountActions.js';
import { Button } from '../common/controls/Button.js';
import { RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { DataOption, LocalOnlyNotice } from './DataChoice.js';

function SignOutForm({ onClose, onSignedOut }) {
  const { t } = useTranslation('account');
  const summary = useLocalOnlySummary();
  const signOut = useSignOut({ onSuccess: onSignedOut });
  const [shouldRemoveData, setShouldRemoveData] = useState(false);

  return (
    <>
      <SheetTitle title={t('signOut.title')} subtitle={t('signOut.message')} />
      <RowList role="radiogroup" aria-label={t('signOut.message')}>
        <DataOption
          icon="phone-portrait-outline"
          title={t('signOut.keep')}
          subtitle={t('signOut.keepDetail')}
          isSelected={!shouldRemoveData}
          onPress={() => setShouldRemoveData(false)}
        />
        <DataOption
          icon="trash-outline"
          title={t('signOut.remove')}
          subtitle={t('signOut.removeDetail')}
          isSelected={shouldRemoveData}
          onPress={() => setShouldRemoveData(true)}
        />
      </RowList>
      {shouldRemoveData && summary && <LocalOnlyNotice summary={summary} />}
      <Button
        label={t(shouldRemoveData ? 'signOut.confirmRemove' : 'signOut.confirmKeep')}
        variant={shouldRemoveData ? 'danger' : 'primary'}
        isDisabled={shouldRemoveData && !summary}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate({ shouldRemoveData })}
      />
      <Button label={t('common:cancel')} variant="text" onPress={onClose} />
    </>
  );
}

export function SignOutSheet({ isOpen, onClose, onSignedOut }) {
  const { t } = useTranslation('account');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('signOut.title')}>
      <SignOutForm onClose={onClose} onSignedOut={onSignedOut} />
    </Sheet>
  );
}
