/** A purchase that could not start. `code` is 'checkout_unavailable' or 'checkout_blocked'. */
export class BillingError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}
