import { useTranslation } from 'react-i18next';
import { useEmailForm } from '../../hooks/account/useEmailForm.js';
import { Button } from '../common/controls/Button.js';
import { Card } from '../common/layout/Card.js';
import { FieldError } from '../common/forms/FieldError.js';
import { FormField } from '../common/forms/FormField.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { StepHeading } from '../common/layout/StepHeading.js';
import { LegalLinks } from './LegalLinks.js';

/** `isRenewal` is true when the backend has rejected the token of a signed-in user. */
export function EmailStep({ initialEmail, isRenewal, onSent }) {
  const { t } = useTranslation('account');
  const { control, requestError, isSending, submit } = useEmailForm({ initialEmail, onSent });

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading
        emoji="✉️"
        title={t(isRenewal ? 'signIn.againTitle' : 'signIn.title')}
        message={t(isRenewal ? 'signIn.againMessage' : 'signIn.message')}
      />
      <Card>
        <FormField
          control={control}
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => !isSending && submit()}
        />
        <FieldError message={requestError} />
        <Button
          label={t(isSending ? 'signIn.sending' : 'signIn.sendCode')}
          isLoading={isSending}
          onPress={() => submit()}
        />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
