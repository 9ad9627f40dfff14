import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../hooks/account/useAccountActions.js';
import { useErrorMessage } from '../../hooks/account/useErrorMessage.js';
import { useBillingPortal } from '../../hooks/account/usePlans.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { useCountsFormatter, useRecordCounts } from '../../hooks/backup/useRecordCounts.js';
import { Button } from '../common/controls/Button.js';
import { EmojiTile } from '../common/Emoji.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Notice } from '../common/Notice.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { SwitchRow } from '../common/controls/SwitchRow.js';
import { Text } from '../common/Text.js';

/** Once the account is deleted, nothing on the device is stored anywhere else. */
function RemovalNotice() {
  const { t } = useTranslation('account');
  const counts = useRecordCounts();
  const formatCounts = useCountsFormatter();
  const contents = counts && formatCounts(counts);
  if (!contents) {
    return null;
  }
  return (
    <Notice
      role="alert"
      tone="error"
      icon="warning-outline"
      title={t('localOnly.title')}
      message={contents}
    />
  );
}

function DeletionForm({ onClose, onDeleted, onError }) {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const portal = useBillingPortal();
  const willRenew = useSessionState((state) => state.entitlement.willRenew);
  const deletion = useAccountDeletion({ onSuccess: onDeleted, onError });
  const [shouldRemoveData, setShouldRemoveData] = useState(false);

  return (
    <>
      <SheetTitle
        title={t('deletion.title')}
        leading={<EmojiTile emoji="🗑️" color="errorContainer" size={44} />}
      />
      {willRenew && (
        <Notice
          tone="warning"
          icon="card-outline"
          title={t('deletion.subscriptionTitle')}
          message={t('deletion.subscriptionMessage')}
        />
      )}
      {willRenew && portal.openPortal && (
        <Button
          role="link"
          icon="open-outline"
          label={t('deletion.openPortal')}
          variant="tonal"
          onPress={portal.openPortal}
        />
      )}
      <Text variant="paragraph" color="textSecondary">
        {t('deletion.message')}
      </Text>
      <SwitchRow
        title={t('deletion.removeData')}
        subtitle={t(shouldRemoveData ? 'deletion.removeDataOn' : 'deletion.removeDataOff')}
        value={shouldRemoveData}
        onValueChange={setShouldRemoveData}
      />
      {shouldRemoveData && <RemovalNotice />}
      <FieldError message={getErrorMessage(deletion.error)} />
      <Button
        label={t('deletion.confirm')}
        variant="danger"
        isDisabled={portal.isLoading}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({ shouldRemoveData })}
      />
      <Button label={t('common:cancel')} variant="text" onPress={onClose} />
    </>
  );
}

export function DeleteAccountSheet({ isOpen, ...props }) {
  const { t } = useTranslation('account');
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} label={t('deletion.title')}>
      <DeletionForm {...props} />
    </Sheet>
  );
}
