import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities, sizes } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** False while a held control shows its own active state. */
  isDimmedOnPress?: boolean;
}

/** The base of every control: a role, the minimum target size, and the pressed and disabled states. */
export function Touchable({
  role = 'button',
  disabled,
  isDimmedOnPress = true,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && isDimmedOnPress && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.minTouchTarget, minHeight: sizes.minTouchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
