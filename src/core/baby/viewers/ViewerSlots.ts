import { getPlanLimits, PREMIUM_LIMITS } from '../../models/limits';

const RESERVATION_DURATION_MS = 2 * 60_000;

type AdmissionRefusal = 'premiumRequired' | 'viewerLimitReached';

/** Decides which parents may view. A parent keeps its slot until it stops, or for 2 minutes after a drop. */
export class ViewerSlots {
  private readonly expiresAtMsByParentId = new Map<string, number>();

  constructor(private readonly isPremiumParent: (parentId: string) => boolean) {}

  /** Returns null when a slot is reserved for `parentId` afterwards. */
  acquire(parentId: string): AdmissionRefusal | null {
    const holderIds = this.listHolderIds();
    if (!holderIds.includes(parentId)) {
      const { maxViewersPerCamera } = getPlanLimits([parentId, ...holderIds].some(this.isPremiumParent));
      if (holderIds.length >= PREMIUM_LIMITS.maxViewersPerCamera) return 'viewerLimitReached';
      if (holderIds.length >= maxViewersPerCamera) return 'premiumRequired';
    }
    this.reserve(parentId);
    return null;
  }

  /** Keeps the slot until `reserve` or `release`. */
  occupy(parentId: string): void {
    this.expiresAtMsByParentId.set(parentId, Infinity);
  }

  reserve(parentId: string): void {
    this.expiresAtMsByParentId.set(parentId, performance.now() + RESERVATION_DURATION_MS);
  }

  release(parentId: string): void {
    this.expiresAtMsByParentId.delete(parentId);
  }

  private listHolderIds(): string[] {
    for (const [parentId, expiresAtMs] of this.expiresAtMsByParentId) {
      if (expiresAtMs <= performance.now()) this.release(parentId);
    }
    return [...this.expiresAtMsByParentId.keys()];
  }
}
