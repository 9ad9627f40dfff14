export function createBillingApi(sendRequest) {
  return {
    getPlans: () => sendRequest({ method: 'GET', url: '/billing/plans' }),
    getEntitlement: () => sendRequest({ method: 'GET', url: '/billing/entitlement' }),
  };
}
