import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { iconSizes, radii, spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** Changes the fill only, so `label` or `aria-label` must name the state. */
  isActive?: boolean;
}

/** A round button with its label beneath. */
export function ActionButton({
  icon,
  label,
  isActive = false,
  style,
  ...touchableProps
}: ActionButtonProps): ReactElement {
  const { isCompactWidth } = useLayout();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <View
        style={[
          layoutStyles.center,
          styles.circle,
          isCompactWidth && styles.compact,
          isActive && styles.active,
        ]}
      >
        <Icon icon={icon} color={isActive ? 'onAccent' : 'textPrimary'} size={iconSizes.lg} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  circle: { width: 60, height: 60, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  compact: { width: 52, height: 52 },
  active: { backgroundColor: colors.accent },
  label: { maxWidth: '100%', userSelect: 'none' },
});
