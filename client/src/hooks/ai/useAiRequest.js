import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getFailureCode, runAiJob } from './runAiJob.js';
import { useReviewStore } from '../../store/useReviewStore.js';
import { useAccount } from '../account/useAccount.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useProAccess } from '../account/useProAccess.js';
import { useRequestErrorHandler } from '../account/useRequestErrorHandler.js';
import { useServices } from '../common/useServices.js';
import { useAiOptions, useAiTarget } from './useAiOptions.js';

/**
 * The request of an AI entry screen. `submit({ inputChars, fetchEntries })` calls
 * `fetchEntries(options)` once the user is Pro and signed in, and opens Review with its entries.
 * `reset` cancels a running request and clears `failureCode`. The input stays with the caller.
 */
export function useAiRequest(kind) {
  const navigation = useNavigation();
  const { database, networkStatus } = useServices();
  const { requirePro } = useProAccess();
  const { requireAccount } = useAccount();
  const handleRequestError = useRequestErrorHandler();
  const { listId } = useAiTarget();
  const readAiOptions = useAiOptions();
  const isOnline = useIsOnline();
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({ input, signal }) =>
      runAiJob(database, input, { ...(await readAiOptions()), signal }),
  });

  function openReview(reading, { input }) {
    if (reading.entries.length > 0) {
      useReviewStore.setState({ result: { listId, input, reading } });
      navigation.navigate('Review');
    }
  }

  function sendInput(input) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    // Callbacks passed here, unlike the mutation's own, do not run after a reset or an unmount.
    mutation.mutate(
      { input: { ...input, kind }, signal: controllerRef.current.signal },
      {
        onSuccess: openReview,
        onError: (error) => handleRequestError(error, () => sendInput(input)),
      },
    );
  }

  function submitRequest(input) {
    if (networkStatus.isOnline()) {
      requirePro('ai', () => requireAccount(() => sendInput(input)));
    }
  }

  function resetRequest() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return {
    kind,
    isOnline,
    isPending: mutation.isPending,
    failureCode: getFailureCode(mutation),
    submit: submitRequest,
    reset: resetRequest,
  };
}
