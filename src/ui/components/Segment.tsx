import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes, radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface SegmentProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  color: ColorName;
  isSelected: boolean;
  isPending: boolean;
}

/** One option of a `SegmentedControl`. */
export function Segment({
  label,
  icon,
  color,
  isSelected,
  isPending,
  style,
  ...touchableProps
}: SegmentProps): ReactElement {
  const isTab = touchableProps.role === 'tab';
  return (
    <Touchable
      aria-selected={isTab ? isSelected : undefined}
      aria-checked={isTab ? undefined : isSelected}
      aria-busy={isPending}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <View style={[styles.content, isPending && styles.invisible]}>
          {icon && <Icon icon={icon} color={color} size={iconSizes.sm} />}
          <AppText variant="control" color={color} align="center" style={layoutStyles.shrink}>
            {label}
          </AppText>
        </View>
        {isPending && (
          <View style={[StyleSheet.absoluteFill, layoutStyles.center]}>
            <Spinner />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', padding: spacing.xxs },
  indicator: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.card },
  selected: { backgroundColor: colors.selected },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  invisible: { opacity: 0 },
});
