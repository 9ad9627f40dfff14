import { useQuery } from '@tanstack/react-query';
import { useServices } from '../common/useServices.js';
import { useSessionState } from './useSession.js';

/** A query for `{ plans, checkoutUrl, portalUrl }`. */
export function usePlans(options) {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), ...options });
}

/** `openPortal` is null for a user who has never subscribed, and while no portal URL is known. */
export function useBillingPortal() {
  const { linking } = useServices();
  const hasSubscribed = useSessionState((state) => state.subscriptionStatus !== 'free');
  const { data, isLoading } = usePlans({ enabled: hasSubscribed });
  const portalUrl = hasSubscribed ? data?.portalUrl : null;
  // It opens in the system browser, so the return to the foreground refreshes the entitlement.
  const openPortal = portalUrl ? () => linking.openUrl(portalUrl) : null;
  return { isLoading, openPortal };
}
