/** The one product, a non-consumable. */
export const PREMIUM_PRODUCT_ID = 'premium_unlock';

/** Each method resolves with whether the product is owned afterwards, and rejects when the store fails. */
export interface PremiumStore {
  readonly productId: typeof PREMIUM_PRODUCT_ID;
  isPremium(): Promise<boolean>;
  buy(): Promise<boolean>;
  restore(): Promise<boolean>;
}

/** The `premium` flag of the stored DeviceProfile. */
export interface PremiumFlag {
  get(): boolean;
  set(isPremium: boolean): void;
}
