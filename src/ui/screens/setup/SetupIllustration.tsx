import type { ReactElement } from 'react';
import { MoonIllustration } from '../../components/MoonIllustration';
import { useLayout } from '../../theme/useLayout';

const WIDTH_PER_WINDOW_HEIGHT = { regular: 0.34, compact: 0.28 };

/** The moon, at a size that leaves room for both role cards. */
export function SetupIllustration(): ReactElement {
  const { height, isCompactHeight, isLargeText } = useLayout();
  const density = isCompactHeight || isLargeText ? 'compact' : 'regular';
  return <MoonIllustration width={height * WIDTH_PER_WINDOW_HEIGHT[density]} />;
}
