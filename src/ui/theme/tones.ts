import type { ColorName } from './colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'danger' | 'premium';

interface ToneColors {
  main: ColorName;
  /** Content on a `main` fill. */
  onMain: ColorName;
  /** Fill behind content in `main`. */
  tint: ColorName;
}

export const tones: Record<Tone, ToneColors> = {
  neutral: { main: 'textSecondary', onMain: 'background', tint: 'neutralTint' },
  accent: { main: 'accent', onMain: 'onAccent', tint: 'accentTint' },
  success: { main: 'success', onMain: 'onSuccess', tint: 'successTint' },
  danger: { main: 'danger', onMain: 'onDanger', tint: 'dangerTint' },
  premium: { main: 'premium', onMain: 'onPremium', tint: 'premiumTint' },
};
