import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { tones, type Tone } from '../theme/tones';
import { Icon } from './Icon';

const SIDE_LENGTHS = { sm: 36, md: 48, lg: 58, xl: 84 };

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIDE_LENGTHS;
}

export function IconBadge({ icon, tone = 'accent', size = 'md' }: IconBadgeProps): ReactElement {
  const sideLength = SIDE_LENGTHS[size];
  const { main, tint } = tones[tone];
  return (
    <View
      style={[
        layoutStyles.center,
        {
          width: sideLength,
          height: sideLength,
          borderRadius: sideLength / 3,
          backgroundColor: colors[tint],
        },
      ]}
    >
      <Icon icon={icon} color={main} size={sideLength / 2} />
    </View>
  );
}
