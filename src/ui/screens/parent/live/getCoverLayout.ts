import type { Size } from './useMeasuredSize';

const MIN_DESCRIPTION_WIDTH = 140;
const MIN_WIDE_WIDTH = 280;
/** In a narrow cover the description takes more lines. */
const WRAPPED_TEXT_HEIGHT = 32;
const MIN_HEIGHTS = { icon: 56, description: 92, actions: 144, large: 168 };

/** The parts of a cover's message that show besides its title. */
export interface CoverLayout {
  hasIcon: boolean;
  hasDescription: boolean;
  hasActions: boolean;
  isLarge: boolean;
}

export function getCoverLayout({ width, height }: Size, fontScale: number): CoverLayout {
  const isWide = width / fontScale >= MIN_WIDE_WIDTH;
  const textHeight = height / fontScale - (isWide ? 0 : WRAPPED_TEXT_HEIGHT);
  const hasDescription = width / fontScale >= MIN_DESCRIPTION_WIDTH && textHeight >= MIN_HEIGHTS.description;
  return {
    hasIcon: height / fontScale >= MIN_HEIGHTS.icon,
    hasDescription,
    hasActions: hasDescription && textHeight >= MIN_HEIGHTS.actions,
    isLarge: isWide && textHeight >= MIN_HEIGHTS.large,
  };
}
