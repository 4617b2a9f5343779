import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { iconSizes } from '../theme/metrics';
import { Icon } from './Icon';

const MAX_SCALE = 1.4;

/** An icon that grows with the text beside it. */
export function InlineIcon({ size = iconSizes.md, ...iconProps }: ComponentProps<typeof Icon>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...iconProps} size={size * Math.min(fontScale, MAX_SCALE)} />;
}
