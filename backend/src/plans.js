/** The plans on the paywall. Prices must match those of the operator's checkout. */
export const PLANS = [
  { productId: 'pro_yearly', interval: 'year', priceMinor: 1999, currency: 'USD' },
  { productId: 'pro_monthly', interval: 'month', priceMinor: 299, currency: 'USD' },
];
