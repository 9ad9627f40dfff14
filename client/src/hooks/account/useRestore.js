import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { addEmailBreaks } from './addEmailBreaks.js';
import { useAccount } from './useAccount.js';
import { useSession } from './useSession.js';
import { useErrorMessage } from './useErrorMessage.js';

/**
 * Restores purchases, after a sign-in if one is needed. Without a subscription to restore,
 * `onFailure` receives the `{ tone, title, message }` to show.
 */
export function useRestore({ onRestored, onFailure }) {
  const { t } = useTranslation('account');
  const session = useSession();
  const { requireAccount } = useAccount();
  const getErrorMessage = useErrorMessage();

  const { mutate, isPending } = useMutation({
    mutationFn: () => session.restorePurchases(),
    onSuccess() {
      const { account, isPro } = session.getState();
      if (isPro) {
        onRestored?.();
        return;
      }
      const message = t('restore.nothingMessage', { email: addEmailBreaks(account?.email ?? '') });
      onFailure({ tone: 'warning', title: t('restore.nothingTitle'), message });
    },
    onError: (error) =>
      onFailure({
        tone: 'error',
        title: t('restore.failedTitle'),
        message: getErrorMessage(error),
      }),
  });

  return { restorePurchases: () => requireAccount(() => mutate()), isRestoring: isPending };
}
