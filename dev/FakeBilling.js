import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

import { isPremiumActive, NO_SUBSCRIPTION } from '../domain/premium/entitlement';
import { BillingError } from '../services/billing/BillingError';

export const BILLING_SCENARIOS = ['succeed', 'cancel', 'fail', 'unavailable', 'delayed'];

const OFFERS = [
  { plan: 'yearly', price: '$29.99' },
  { plan: 'weekly', price: '$3.99' },
];
const PERIOD_ADDERS = { yearly: addYears, weekly: addWeeks };
const PURCHASE_ERROR_CODES = { cancel: 'cancelled', fail: 'purchaseFailed' };
const DELAY_MS = 5000;

/** The `Billing` interface without a store. `onChange` receives the state to pass in next time. */
export class FakeBilling {
  #onChange;

  constructor({ scenario = 'succeed', subscription = NO_SUBSCRIPTION, onChange } = {}) {
    this.scenario = scenario;
    this.subscription = subscription;
    this.#onChange = onChange;
  }

  async getOffers() {
    await this.#connect();
    return OFFERS;
  }

  async purchase(plan) {
    await this.#connect();
    if (this.scenario in PURCHASE_ERROR_CODES) {
      throw new BillingError(PURCHASE_ERROR_CODES[this.scenario]);
    }
    const expiresAt = PERIOD_ADDERS[plan](new Date(), 1).toISOString();
    this.#update({ subscription: { premium: true, plan, expiresAt } });
    return this.subscription;
  }

  restore() {
    return this.getEntitlement();
  }

  async getEntitlement() {
    await this.#connect();
    return isPremiumActive(this.subscription, new Date()) ? this.subscription : NO_SUBSCRIPTION;
  }

  setScenario(scenario) {
    this.#update({ scenario });
  }

  expireSubscription() {
    this.#update({ subscription: NO_SUBSCRIPTION });
  }

  async #connect() {
    if (this.scenario === 'unavailable') {
      throw new BillingError('storeUnavailable');
    }
    if (this.scenario === 'delayed') {
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    }
  }

  #update(changes) {
    Object.assign(this, changes);
    this.#onChange?.({ scenario: this.scenario, subscription: this.subscription });
  }
}
