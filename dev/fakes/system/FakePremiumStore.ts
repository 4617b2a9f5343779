import { PREMIUM_PRODUCT_ID, type PremiumStore } from '../../../src/core/platform/PremiumStore';

export class FakePremiumStore implements PremiumStore {
  readonly productId = PREMIUM_PRODUCT_ID;
  /** While false, every call rejects. */
  isReachable = true;
  /** While true, `buy` resolves without granting the product. */
  isPurchaseRefused = false;

  /** Setting `isOwned` to false ends Premium at the app's next check. */
  constructor(public isOwned = false) {}

  isPremium(): Promise<boolean> {
    if (!this.isReachable) return Promise.reject(new Error('the store is unreachable'));
    return Promise.resolve(this.isOwned);
  }

  buy(): Promise<boolean> {
    if (this.isReachable && !this.isPurchaseRefused) this.isOwned = true;
    return this.isPremium();
  }

  restore(): Promise<boolean> {
    return this.isPremium();
  }
}
