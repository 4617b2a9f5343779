import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes, radii, spacing } from '../theme/metrics';
import { tones, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { StatusDot } from './StatusDot';

const MAX_COMPACT_FONT_SCALE = 1.3;
const COMPACT_ICON_SIZE = 14;

type PillVariant = 'raised' | 'scrim' | 'tint' | 'solid';

interface PillProps extends ViewProps {
  label: string;
  tone?: Tone;
  variant?: PillVariant;
  icon?: LucideIcon;
  dotColor?: ColorName;
  numberOfLines?: number;
  /** For a grid tile, whose size does not grow with the text. */
  isCompact?: boolean;
}

function getPillColors(variant: PillVariant, tone: Tone): { fill: ColorName; content: ColorName } {
  const { main, onMain, tint } = tones[tone];
  switch (variant) {
    case 'raised':
      return { fill: 'surfaceRaised', content: main };
    case 'scrim':
      return { fill: 'scrim', content: tone === 'neutral' ? 'textPrimary' : main };
    case 'tint':
      return { fill: tint, content: main };
    case 'solid':
      return { fill: main, content: onMain };
  }
}

export function Pill({
  label,
  tone = 'neutral',
  variant = 'raised',
  icon,
  dotColor,
  numberOfLines,
  isCompact = false,
  children,
  style,
  ...viewProps
}: PillProps): ReactElement {
  const { fill, content } = getPillColors(variant, tone);
  return (
    <View
      style={[styles.pill, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...viewProps}
    >
      {dotColor && <StatusDot color={dotColor} />}
      {icon && <InlineIcon icon={icon} color={content} size={isCompact ? COMPACT_ICON_SIZE : iconSizes.sm} />}
      <AppText
        variant={isCompact ? 'caption' : 'label'}
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        color={content}
        numberOfLines={numberOfLines}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  compact: { gap: spacing.xs, minHeight: 24, paddingHorizontal: 6 },
});
