import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addEmailBreaks } from '../../hooks/account/addEmailBreaks.js';
import { useCodeForm } from '../../hooks/account/useCodeForm.js';
import { useDismissal } from '../../hooks/common/sheets/useDismissal.js';
import { Button } from '../common/controls/Button.js';
import { FieldError } from '../common/forms/FieldError.js';
import { TextField } from '../common/forms/TextField.js';
import { Screen } from '../common/layout/Screen.js';
import { ScreenHeader } from '../common/layout/ScreenHeader.js';
import { CodeField } from './CodeField.js';
import { StepHeading } from '../common/layout/StepHeading.js';

function CodeInput({ form }) {
  const { t } = useTranslation('account');
  if (form.isLongCode) {
    return (
      <TextField
        label={t('signIn.codeLabel', { length: form.codeLength })}
        value={form.codeText}
        onChangeText={form.changeCode}
        error={form.errorMessage}
        inputMode="numeric"
        autoFocus
        isCentered
      />
    );
  }
  return (
    <>
      <CodeField
        value={form.codeText}
        onChangeText={form.changeCode}
        isInvalid={form.isCodeRejected}
      />
      <FieldError message={form.errorMessage} style={styles.error} />
    </>
  );
}

function CodeAction({ form }) {
  const { t } = useTranslation('account');
  if (form.isVerifying) {
    return <Button label={t('signIn.verifying')} isLoading />;
  }
  if (form.canRetry) {
    return <Button label={t('common:retry')} onPress={form.submitCode} />;
  }
  if (form.canSubmitShortCode) {
    return <Button label={t('signIn.useShortCode')} onPress={form.submitCode} />;
  }
  if (form.resendDelaySeconds > 0) {
    return <Button label={t('signIn.resendIn', { seconds: form.resendDelaySeconds })} isDisabled />;
  }
  return (
    <Button
      label={t('signIn.resend')}
      variant="tonal"
      isLoading={form.isResending}
      onPress={form.resendCode}
    />
  );
}

export function CodeStep({ email, isLongCodeSent, onChangeEmail, onSignedIn }) {
  const { t } = useTranslation('account');
  const form = useCodeForm({ email, isLongCodeSent, onSignedIn });
  useDismissal(true, onChangeEmail);

  return (
    <Screen header={<ScreenHeader onDismiss={onChangeEmail} />}>
      <StepHeading
        emoji="📬"
        title={t('signIn.codeTitle')}
        message={t(form.isLongCode ? 'signIn.longCodeMessage' : 'signIn.codeMessage', {
          length: form.codeLength,
        })}
        emphasis={addEmailBreaks(email)}
      />
      <CodeInput form={form} />
      <CodeAction form={form} />
      <Button label={t('signIn.changeEmail')} variant="text" onPress={onChangeEmail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { justifyContent: 'center' },
});
