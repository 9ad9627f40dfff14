import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@tallybag/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../common/useServices.js';
import { useErrorMessage } from './useErrorMessage.js';

const FORM_SCHEMA = z.object({ email: emailSchema });

/** The first step of signing in. `onSent` receives the normalized `email`, and `isLongCode`. */
export function useEmailForm({ initialEmail, onSent }) {
  const { t } = useTranslation('account');
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(FORM_SCHEMA, { error: () => t('signIn.invalidEmail') }),
    defaultValues: { email: initialEmail },
  });

  async function requestCode({ email }) {
    try {
      const { isLongCode = false } = await apiClient.auth.requestCode(email);
      onSent({ email, isLongCode });
    } catch (error) {
      const fieldName = error.code === 'email_rejected' ? 'email' : 'root.request';
      setError(fieldName, { message: getErrorMessage(error) });
    }
  }

  return {
    control,
    requestError: formState.errors.root?.request?.message,
    isSending: formState.isSubmitting,
    submit: handleSubmit(requestCode),
  };
}
