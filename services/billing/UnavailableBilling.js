import { BillingError } from './BillingError';

const rejectAsUnavailable = () => Promise.reject(new BillingError('storeUnavailable'));

/**
 * The `Billing` interface of a build that is not connected to an app store. It never grants
 * Premium. docs/premium.md defines the interface.
 */
export class UnavailableBilling {
  getOffers = rejectAsUnavailable;
  purchase = rejectAsUnavailable;
  restore = rejectAsUnavailable;
  getEntitlement = rejectAsUnavailable;
}
