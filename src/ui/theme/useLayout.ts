import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_FONT_SCALE = 1.3;

interface Layout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  isPhoneLandscape: boolean;
  isCompactHeight: boolean;
  isCompactWidth: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isPhoneLandscape: width > height && height < MIN_TABLET_SIDE,
    isCompactHeight: height < MIN_REGULAR_HEIGHT,
    isCompactWidth: width < MIN_REGULAR_WIDTH,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
