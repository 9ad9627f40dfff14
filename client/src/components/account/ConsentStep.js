import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDataConsent,
  useLocalOnlySummary,
  useSignOut,
} from '../../hooks/account/useAccountActions.js';
import { Button } from '../common/controls/Button.js';
import { RowGroup } from '../common/controls/Row.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { DataOption, LocalOnlyNotice } from './DataChoice.js';
import { StepHeading } from '../common/layout/StepHeading.js';

/** Asks what to do with the data that another account left on this device. */
export function ConsentStep({ email, onResolved }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const summary = useLocalOnlySummary();
  const consent = useDataConsent({ onSuccess: onResolved });
  const signOut = useSignOut({ onSuccess: () => navigation.goBack() });
  // Neither option is preselected: one uploads someone's lists and the other deletes them.
  const [choice, setChoice] = useState(null);
  const shouldRemoveData = choice === 'remove';

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading
        emoji="📚"
        title={t('otherAccount.title')}
        message={t('otherAccount.message', { email })}
      />
      <RowGroup role="radiogroup" aria-label={t('otherAccount.title')}>
        <DataOption
          icon="copy-outline"
          title={t('otherAccount.copy')}
          subtitle={t('otherAccount.copyDetail')}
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
        isDisabled={choice === null || !summary || signOut.isPending}
        isLoading={consent.isPending}
        onPress={() => consent.mutate({ shouldRemoveData })}
      />
      <Button
        label={t('otherAccount.signOut')}
        variant="text"
        isDisabled={consent.isPending}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate({ shouldRemoveData: false })}
      />
    </Screen>
  );
}
