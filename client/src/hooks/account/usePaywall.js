import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/useToastStore.js';
import { useAccount } from './useAccount.js';
import { useContinuation } from './useContinuation.js';
import { useSession, useSessionState } from './useSession.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useRestore } from './useRestore.js';

/**
 * Purchase and restore on the paywall. The screen closes as soon as the user is Pro, whatever the
 * cause: a purchase, a restore, a sign-in to a Pro account, or a billing event that arrives late.
 */
export function usePaywall() {
  const { t } = useTranslation('account');
  const session = useSession();
  const isPro = useSessionState((state) => state.isPro);
  const isPaymentPending = useSessionState((state) => state.isPaymentPending);
  const isFocused = useIsFocused();
  const { requireAccount } = useAccount();
  const resumeAction = useContinuation();
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState(null);
  const restore = useRestore({ onFailure: setFailure });

  const purchase = useMutation({
    mutationFn: (productId) => session.purchasePlan(productId),
    onSuccess() {
      // While a payment is pending, the screen shows that instead.
      if (!session.getState().isPro) {
        const message = t('paywall.cancelledMessage');
        setFailure({ tone: 'warning', title: t('paywall.cancelledTitle'), message });
      }
    },
    onError: (error) =>
      setFailure({
        tone: 'error',
        title: t('paywall.failedTitle'),
        message: getErrorMessage(error),
      }),
  });

  const handleUpgrade = useEffectEvent(() => {
    showToast({ message: t('paywall.success'), icon: 'sparkles' });
    resumeAction();
  });

  useEffect(() => {
    if (isPro && isFocused) {
      handleUpgrade();
    }
  }, [isPro, isFocused]);

  function purchasePlan(productId) {
    setFailure(null);
    requireAccount(() => {
      // The account that has just signed in may have subscribed on another device.
      if (!session.getState().isPro) {
        purchase.mutate(productId);
      }
    });
  }

  function restorePurchases() {
    setFailure(null);
    restore.restorePurchases();
  }

  return {
    failure,
    purchasePlan,
    restorePurchases,
    isPaymentPending,
    endPaymentWait: session.endPaymentWait,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isRestoring,
  };
}
