import type { ReactElement } from 'react';
import { MoonIllustration } from '../../components/MoonIllustration';
import { useLayout } from '../../theme/useLayout';

const WIDTHS = { regular: 280, compact: 168 };

/** The moon, at a size that leaves room for both role cards. */
export function SetupIllustration(): ReactElement {
  const { isCompactHeight, isLargeText } = useLayout();
  return <MoonIllustration width={isCompactHeight || isLargeText ? WIDTHS.compact : WIDTHS.regular} />;
}
