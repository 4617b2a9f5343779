export const colors = {
  background: '#0B0E17',
  surfaceSunken: '#10141F',
  surface: '#151A29',
  surfaceRaised: '#20263A',
  selected: '#30384F',
  border: '#2B3248',
  divider: 'rgba(167, 174, 196, 0.1)',
  black: '#000000',
  transparent: 'transparent',

  textPrimary: '#F4EFE6',
  textSecondary: '#A7AEC4',

  /** Primary action, sound and warning. */
  accent: '#F5BD6F',
  onAccent: '#2A1A05',
  accentTint: 'rgba(245, 189, 111, 0.15)',
  /** A verified state only, such as live or granted. */
  success: '#86D6B0',
  onSuccess: '#06251A',
  successTint: 'rgba(134, 214, 176, 0.15)',
  danger: '#FF8A7A',
  onDanger: '#2E0B06',
  dangerTint: 'rgba(255, 138, 122, 0.15)',
  dangerBorder: 'rgba(255, 138, 122, 0.4)',
  premium: '#BFAEF7',
  onPremium: '#1B1240',
  premiumTint: 'rgba(191, 174, 247, 0.15)',
  neutralTint: 'rgba(167, 174, 196, 0.15)',

  /** Behind text over video; opaque enough for 4.5:1 over a white frame. */
  scrim: 'rgba(11, 14, 23, 0.8)',
  /** Behind a sheet or a dialog. */
  backdrop: 'rgba(0, 0, 0, 0.6)',

  // Night mode and dim mode, on `black`.
  nightAccent: '#B07C42',
  nightText: '#737B92',
  nightSuccess: '#4F8F72',
  nightDanger: '#C9675A',
  nightSurface: '#150F07',
} as const;

export type ColorName = keyof typeof colors;

/** Color stops from top to bottom. */
export const gradients = {
  videoTop: [colors.scrim, 'rgba(11, 14, 23, 0)'],
  videoBottom: ['rgba(11, 14, 23, 0)', colors.background],
  premium: ['#221A40', colors.background],
  alarm: ['#3D1A1E', '#1C1119'],
  nightLight: ['#FFC470', '#F59A3C'],
} as const;
