import type { Size } from './useMeasuredSize';

/** A picture does not grow with the text. */
export const MAX_COVER_FONT_SCALE = 1.4;
const MIN_DESCRIPTION_WIDTH = 140;
const MIN_WIDE_WIDTH = 280;
const MIN_SIDE_ACTIONS_WIDTH = 500;
/** In a narrow cover the description takes more lines. */
const WRAPPED_TEXT_HEIGHT = 32;
const MIN_HEIGHTS = { icon: 56, description: 88, actions: 144, large: 184 };

/** The parts of a cover's message that show besides its title. */
export interface CoverLayout {
  hasIcon: boolean;
  hasDescription: boolean;
  hasActions: boolean;
  /** The cover is too short for actions beneath the text, and wide enough for them beside it. */
  hasSideActions: boolean;
  isLarge: boolean;
  /** A scaled title would break inside a word. */
  isNarrow: boolean;
}

export function getCoverLayout({ width, height }: Size, systemFontScale: number): CoverLayout {
  const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_COVER_FONT_SCALE);
  const isWide = width / fontScale >= MIN_WIDE_WIDTH;
  const textHeight = height / fontScale - (isWide ? 0 : WRAPPED_TEXT_HEIGHT);
  const hasDescription = width / fontScale >= MIN_DESCRIPTION_WIDTH && textHeight >= MIN_HEIGHTS.description;
  const hasActions = hasDescription && textHeight >= MIN_HEIGHTS.actions;
  return {
    hasIcon: height / fontScale >= MIN_HEIGHTS.icon,
    hasDescription,
    hasActions,
    hasSideActions: !hasActions && width >= MIN_SIDE_ACTIONS_WIDTH,
    isLarge: isWide && textHeight >= MIN_HEIGHTS.large,
    isNarrow: width < MIN_DESCRIPTION_WIDTH,
  };
}
