import { proxy } from 'valtio/vanilla';
import type { LifecycleService } from '../device/LifecycleService';
import type { AppEvents } from '../models/events';
import type { Platform } from '../platform/Platform';
import type { PremiumStore } from '../platform/PremiumStore';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { SerialQueue } from '../runtime/SerialQueue';
import type { ProfileService } from './ProfileService';

export type PurchaseAction = 'buy' | 'restore';
export type PurchaseResult = 'owned' | 'notOwned' | 'failed';

interface Dependencies {
  platform: Pick<Platform, 'createPremiumStore'>;
  profile: ProfileService;
  lifecycle: LifecycleService;
  events: AppEvents;
}

/** Synchronizes the profile's `premium` flag with the store. A store failure keeps the cached flag. */
export class PlanService {
  readonly state = proxy<{ pendingAction: PurchaseAction | null }>({ pendingAction: null });
  readonly dispose: Unsubscribe;
  private readonly store: PremiumStore;
  /** Orders store calls, so that a slow check cannot undo a later purchase. */
  private readonly storeQueue = new SerialQueue();

  constructor(private readonly dependencies: Dependencies) {
    const { platform, profile, lifecycle } = dependencies;
    this.store = platform.createPremiumStore({
      get: () => profile.state.premium,
      set: (isPremium) => profile.setPremium(isPremium),
    });
    this.dispose = lifecycle.onForeground(() => void this.refreshStatus());
    void this.refreshStatus();
  }

  refreshStatus(): Promise<PurchaseResult> {
    return this.callStore('isPremium');
  }

  async purchase(action: PurchaseAction): Promise<PurchaseResult> {
    this.state.pendingAction = action;
    const result = await this.callStore(action);
    this.state.pendingAction = null;
    return result;
  }

  private async callStore(method: PurchaseAction | 'isPremium'): Promise<PurchaseResult> {
    const { profile, events } = this.dependencies;
    try {
      const isOwned = await this.storeQueue.enqueue(() => this.store[method]());
      if (!profile.setPremium(isOwned)) return 'failed';
      return isOwned ? 'owned' : 'notOwned';
    } catch {
      events.emit('notice', { type: 'storeUnavailable' });
      return 'failed';
    }
  }
}
