import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radii, sizes } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 22;

const VARIANT_COLORS = {
  surface: { fill: 'surface', content: 'textPrimary' },
  raised: { fill: 'surfaceRaised', content: 'textPrimary' },
  scrim: { fill: 'scrim', content: 'textPrimary' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  accent: { fill: 'accent', content: 'onAccent' },
  night: { fill: 'nightSurface', content: 'nightAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** Makes the button a switch, which is filled with the accent color while true. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isChecked,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[isChecked ? 'accent' : variant];
  const size = variant === 'scrim' || variant === 'plain' ? sizes.minTouchTarget : sizes.control;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      style={[
        layoutStyles.center,
        styles.circle,
        { width: size, height: size, backgroundColor: colors[fill] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={content} size={ICON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radii.full } });
