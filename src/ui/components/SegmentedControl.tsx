import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { Segment } from './Segment';

const MAX_WIDE_SEGMENT_COUNT = 3;

const VARIANT_COLORS = {
  surface: { track: 'surface', text: 'textSecondary', selectedText: 'textPrimary' },
  inset: { track: 'background', text: 'textSecondary', selectedText: 'textPrimary' },
  scrim: { track: 'scrim', text: 'textPrimary', selectedText: 'accent' },
} satisfies Record<string, { track: ColorName; text: ColorName; selectedText: ColorName }>;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** A requested value that is not confirmed yet; its option shows a spinner. */
  pendingValue?: Value | null;
  /** `surface` on a screen, `inset` in a card or sheet, `scrim` over video. */
  variant?: keyof typeof VARIANT_COLORS;
  role?: 'radiogroup' | 'tablist';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  pendingValue,
  variant = 'surface',
  role = 'radiogroup',
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { track, text, selectedText } = VARIANT_COLORS[variant];
  const { isLargeText } = useLayout();
  const hasWideSegments = variant !== 'scrim' && options.length <= MAX_WIDE_SEGMENT_COUNT;
  return (
    <View role={role} aria-label={label} style={[styles.track, { backgroundColor: colors[track] }, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          role={role === 'tablist' ? 'tab' : 'radio'}
          aria-label={option.accessibilityLabel ?? option.label}
          label={option.label}
          icon={option.icon}
          color={option.value === value ? selectedText : text}
          isSelected={option.value === value}
          isPending={option.value === pendingValue}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[
            variant !== 'scrim' && styles.growingSegment,
            hasWideSegments && styles.wideSegment,
            variant === 'scrim' && isLargeText && styles.largeSegment,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xxs, borderRadius: radii.card },
  // Unlike CSS, Yoga widens a content-sized row to all available space when a child can grow.
  growingSegment: { flexGrow: 1 },
  // Short labels get equal widths, and a long label still gets the width that it needs.
  wideSegment: { minWidth: 76 },
  largeSegment: { minWidth: sizes.button },
});
