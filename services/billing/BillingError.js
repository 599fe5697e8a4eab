/** `code` is `storeUnavailable`, `cancelled` or `purchaseFailed`. */
export class BillingError extends Error {
  constructor(code, options) {
    super(`Billing request failed with code ${code}.`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}
