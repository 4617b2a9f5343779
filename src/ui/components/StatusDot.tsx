import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/metrics';

interface StatusDotProps {
  color: ColorName;
  isHollow?: boolean;
}

export function StatusDot({ color, isHollow = false }: StatusDotProps): ReactElement {
  return (
    <View
      style={[styles.dot, { borderColor: colors[color] }, !isHollow && { backgroundColor: colors[color] }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radii.full },
});
