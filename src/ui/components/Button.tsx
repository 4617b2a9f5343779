import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'onDanger' },
  premium: { fill: 'premium', content: 'onPremium' },
  plain: { fill: 'transparent', content: 'textPrimary' },
  surface: { fill: 'surface', content: 'textPrimary' },
  scrim: { fill: 'scrim', content: 'textPrimary' },
  night: { fill: 'nightSurface', content: 'nightAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isCompact = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  // At the disabled opacity, the accent fill turns brown and stays prominent.
  const isDisabledPrimary = variant === 'primary' && disabled && !isBusy;
  const { fill, content } = VARIANT_COLORS[isDisabledPrimary ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy ? <Spinner color={content} /> : icon && <InlineIcon icon={icon} color={content} />}
      <AppText
        variant={isCompact ? 'control' : 'bodyStrong'}
        color={content}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  compact: { minHeight: sizes.minTouchTarget, minWidth: 72 },
});
