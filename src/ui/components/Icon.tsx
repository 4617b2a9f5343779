import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { iconSizes } from '../theme/metrics';

const STROKE_WIDTH = 1.8;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = iconSizes.md }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
