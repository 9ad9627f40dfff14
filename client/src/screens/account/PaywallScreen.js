import { formatMoney } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/controls/Button.js';
import { LoadingState } from '../../components/common/LoadingState.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { Text } from '../../components/common/Text.js';
import { LegalLinks } from '../../components/account/LegalLinks.js';
import { PaywallFeatures } from '../../components/account/PaywallFeatures.js';
import { PlanPicker } from '../../components/account/PlanPicker.js';
import { SPACING } from '../../constants/theme.js';
import { useErrorMessage } from '../../hooks/account/useErrorMessage.js';
import { usePaywall } from '../../hooks/account/usePaywall.js';
import { usePlans } from '../../hooks/account/usePlans.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';

const TONE_ICONS = {
  primary: 'hourglass-outline',
  warning: 'information-circle-outline',
  error: 'alert-circle-outline',
};

function StatusNotice({ tone, title, message }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Notice
      role="alert"
      tone={tone}
      icon={TONE_ICONS[tone]}
      title={title}
      message={message}
      style={styles.notice}
    />
  );
}

function SubscribeButton({ plan, isPurchasing, onPress }) {
  const { t } = useTranslation('account');
  const price = formatMoney(plan.priceMinor, { currency: plan.currency, locale: useLocale() });
  const labelKey = isPurchasing ? 'paywall.purchasing' : `paywall.subscribeFor.${plan.interval}`;
  return <Button label={t(labelKey, { price })} isLoading={isPurchasing} onPress={onPress} />;
}

export function PaywallScreen({ route }) {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const paywall = usePaywall();
  const isTextLarge = useIsTextLarge();
  const { data: offer, error, isLoading, refetch } = usePlans();
  const [productId, setProductId] = useState(null);

  const plans = offer?.checkoutUrl ? offer.plans : [];
  const selectedPlan = plans.find((plan) => plan.productId === productId) ?? plans[0];
  const hasPlansFailed = !offer && !isLoading;

  function getNotice() {
    if (paywall.isPaymentPending) {
      return {
        tone: 'primary',
        title: t('paywall.pendingTitle'),
        message: t('paywall.pendingMessage'),
      };
    }
    if (paywall.failure) {
      return paywall.failure;
    }
    if (hasPlansFailed) {
      return { tone: 'error', title: t('paywall.plansFailed'), message: getErrorMessage(error) };
    }
    if (offer && !selectedPlan) {
      const message = t('paywall.unavailableMessage');
      return { tone: 'warning', title: t('paywall.unavailableTitle'), message };
    }
    return null;
  }

  const notice = getNotice();
  const footer = (
    <>
      {notice && <StatusNotice {...notice} />}
      {hasPlansFailed && <Button label={t('common:retry')} onPress={() => refetch()} />}
      {isLoading && <Button label={t('paywall.subscribe')} isDisabled />}
      {paywall.isPaymentPending && (
        <Button label={t('paywall.notPaid')} variant="tonal" onPress={paywall.endPaymentWait} />
      )}
      {selectedPlan && !paywall.isPaymentPending && (
        <SubscribeButton
          plan={selectedPlan}
          isPurchasing={paywall.isPurchasing}
          onPress={() => paywall.purchasePlan(selectedPlan.productId)}
        />
      )}
      <Button
        label={t(paywall.isRestoring ? 'restore.restoring' : 'restore.action')}
        variant="text"
        isLoading={paywall.isRestoring}
        onPress={paywall.restorePurchases}
      />
    </>
  );

  // At large text a fixed footer would leave no room for the plans, so it scrolls with them.
  return (
    <Screen header={<ScreenHeader dismissal="close" />} footer={!isTextLarge && footer}>
      <PaywallFeatures reason={route.params?.reason} />
      {isLoading && <LoadingState />}
      {selectedPlan && (
        <>
          <PlanPicker
            plans={plans}
            selectedPlan={selectedPlan}
            onSelect={setProductId}
            isDisabled={paywall.isPurchasing || paywall.isPaymentPending}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {t('paywall.terms')}
          </Text>
        </>
      )}
      {isTextLarge && footer}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.xs },
});
