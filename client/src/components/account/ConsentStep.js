import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useDataConsent, useLocalOnlySummary } from '../../hooks/account/useAccountActions.js';
import { useCountsFormatter, useRecordCounts } from '../../hooks/backup/useRecordCounts.js';
import { Button } from '../common/controls/Button.js';
import { RowGroup } from '../common/controls/Row.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { DataOption, LocalOnlyNotice } from './DataChoice.js';
import { StepHeading } from '../common/layout/StepHeading.js';

/** Asks what to do with the data that another account left on this device. Leaving cancels the sign-in. */
export function ConsentStep({ email, onResolved }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const summary = useLocalOnlySummary();
  const consent = useDataConsent({ onSuccess: onResolved });
  const counts = useRecordCounts();
  const formatCounts = useCountsFormatter();
  // Neither option is preselected: one uploads someone's lists and the other deletes them.
  const [choice, setChoice] = useState(null);
  const shouldRemoveData = choice === 'remove';

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading
        emoji="📚"
        title={t('otherAccount.title')}
        message={t('otherAccount.message', { email: addEmailBreaks(email) })}
      />
      <RowGroup role="radiogroup" aria-label={t('otherAccount.title')}>
        <DataOption
          icon="copy-outline"
          title={t('otherAccount.copy')}
          subtitle={counts && formatCounts(counts)}
          isSelected={choice === 'copy'}
          onPress={() => setChoice('copy')}
        />
        <DataOption
          icon="trash-outline"
          title={t('otherAccount.remove')}
          subtitle={t('otherAccount.removeDetail')}
          isSelected={shouldRemoveData}
          onPress={() => setChoice('remove')}
        />
      </RowGroup>
      {shouldRemoveData && summary && <LocalOnlyNotice summary={summary} />}
      <Button
        label={t(shouldRemoveData ? 'otherAccount.removeAndContinue' : 'otherAccount.continue')}
        variant={shouldRemoveData ? 'danger' : 'primary'}
        isDisabled={choice === null || !summary || !counts}
        isLoading={consent.isPending}
        onPress={() => consent.mutate({ shouldRemoveData })}
      />
      <Button
        label={t('otherAccount.cancel')}
        variant="text"
        isDisabled={consent.isPending}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
