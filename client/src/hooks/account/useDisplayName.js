import { zodResolver } from '@hookform/resolvers/zod';
import { chosenNameSchema } from '@tallybag/common';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { setSetting } from '../../database/core/settings.js';
import { createTextSchema } from '../common/forms/fieldSchemas.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useServices } from '../common/useServices.js';
import { useSetting } from '../common/useSetting.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useRequestErrorHandler } from './useRequestErrorHandler.js';

function getProfileQueryKey(account) {
  return ['profile', account.id];
}

/** Returns the name of `account`: the server's, else the last known one, else the initial one. */
export function useDisplayName(account) {
  const { apiClient } = useServices();
  const [storedName] = useSetting('displayName');
  // An account that does not sync receives no pull, which is what stores the name.
  const { data: profile } = useQuery({
    queryKey: getProfileQueryKey(account),
    queryFn: () => apiClient.auth.getProfile(),
    gcTime: 0,
  });
  return profile?.displayName ?? storedName ?? account.email.split('@')[0];
}

/** The form that changes `displayName`. `onClose` is called after a save, and before a sign-in. */
export function useDisplayNameForm({ account, displayName, onClose }) {
  const { t } = useTranslation();
  const { apiClient, database } = useServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError } = useSheetForm({
    resolver: zodResolver(z.object({ displayName: createTextSchema(chosenNameSchema, { t }) })),
    defaultValues: { displayName },
  });
  const handleRequestError = useRequestErrorHandler({
    beforeSignIn: onClose,
    onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
  });
  const mutation = useMutation({
    mutationFn: (values) => apiClient.auth.updateProfile(values),
    async onSuccess(profile) {
      queryClient.setQueryData(getProfileQueryKey(account), profile);
      await setSetting(database, 'displayName', profile.displayName);
      onClose();
    },
    // There is no retry after a sign-in, because it may be to a different account.
    onError: (error) => handleRequestError(error),
  });

  return {
    control,
    isSaving: mutation.isPending,
    submit: handleSubmit((values) => mutation.mutate(values)),
  };
}
