export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, card: 24, sheet: 32, full: 999 } as const;

export const sizes = {
  minTouchTarget: 44,
  control: 48,
  button: 56,
  maxColumnWidth: 560,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const durationsMs = { fast: 140, normal: 240 } as const;
