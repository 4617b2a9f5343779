export const MAX_PAIRED_CAMERAS = 16;
export const MAX_PAIRED_PARENTS = 16;

interface PlanLimits {
  readonly maxLiveCameras: number;
  readonly maxViewersPerCamera: number;
}

export const FREE_LIMITS: PlanLimits = { maxLiveCameras: 2, maxViewersPerCamera: 1 };
export const PREMIUM_LIMITS: PlanLimits = { maxLiveCameras: 16, maxViewersPerCamera: 4 };

export function getPlanLimits(isPremium: boolean): PlanLimits {
  return isPremium ? PREMIUM_LIMITS : FREE_LIMITS;
}
