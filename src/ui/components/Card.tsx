import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'surface' | 'raised' | 'danger';
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
}

export function Card({ variant = 'surface', onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.dangerBorder },
});
