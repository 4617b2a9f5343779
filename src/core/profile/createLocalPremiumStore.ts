import { PREMIUM_PRODUCT_ID, type PremiumFlag, type PremiumStore } from '../platform/PremiumStore';

/** The store that ships. It contacts no service: Buy and Restore set the flag in the DeviceProfile. */
export function createLocalPremiumStore(flag: PremiumFlag): PremiumStore {
  function unlockPremium(): Promise<boolean> {
    return new Promise((resolve) => {
      flag.set(true);
      resolve(true);
    });
  }

  return {
    productId: PREMIUM_PRODUCT_ID,
    isPremium: () => Promise.resolve(flag.get()),
    buy: unlockPremium,
    restore: unlockPremium,
  };
}
