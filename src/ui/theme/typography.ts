import type { TextStyle } from 'react-native';
import type { fonts } from './fonts';

function createTextStyle(fontFamily: keyof typeof fonts, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  clock: createTextStyle('Fraunces_500Medium', 92, 104),
  display: createTextStyle('Fraunces_500Medium', 32, 40),
  title: createTextStyle('Fraunces_500Medium', 24, 30),
  digit: createTextStyle('Figtree_600SemiBold', 30, 36),
  headline: createTextStyle('Figtree_600SemiBold', 19, 24),
  bodyStrong: createTextStyle('Figtree_600SemiBold', 17, 22),
  body: createTextStyle('Figtree_400Regular', 16, 22),
  control: createTextStyle('Figtree_600SemiBold', 15, 20),
  label: createTextStyle('Figtree_600SemiBold', 14, 18),
  detail: createTextStyle('Figtree_400Regular', 14, 20),
  caption: createTextStyle('Figtree_500Medium', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** Limits the system font scale for variants that are large already, so that words stay whole. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.4,
  title: 1.6,
  digit: 1.4,
};
