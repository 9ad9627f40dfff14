import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../account/useAccount.js';
import { useProAccess } from '../account/useProAccess.js';
import { useRequestErrorHandler } from '../account/useRequestErrorHandler.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useServices } from '../common/useServices.js';
import { getFailureCode } from './runAiJob.js';

/**
 * A cancellable AI request. `submit(input)` calls `send(input, signal)` once the user is Pro and
 * signed in, and then `onSuccess(result, input)`. `reset` cancels it and clears `failureCode`.
 * `kind` names its messages in the `ai` namespace.
 */
export function useProRequest({ kind, send, onSuccess }) {
  const { networkStatus } = useServices();
  const { requirePro } = useProAccess();
  const { requireAccount } = useAccount();
  const handleRequestError = useRequestErrorHandler();
  const isOnline = useIsOnline();
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({ mutationFn: ({ input, signal }) => send(input, signal) });

  function sendInput(input) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    // Callbacks passed here, unlike the mutation's own, do not run after a reset or an unmount.
    mutation.mutate(
      { input, signal: controllerRef.current.signal },
      {
        onSuccess: (result) => onSuccess(result, input),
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
