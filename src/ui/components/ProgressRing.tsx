import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';

const STROKE_WIDTH = 5;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VARIANT_COLORS = {
  surface: { arc: 'accent', track: 'surfaceRaised', fill: 'surface' },
  night: { arc: 'nightAccent', track: 'nightSurface', fill: 'nightSurface' },
} satisfies Record<string, { arc: ColorName; track: ColorName; fill: ColorName }>;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  size?: number;
  variant?: keyof typeof VARIANT_COLORS;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size = 104,
  variant = 'surface',
  children,
}: ProgressRingProps): ReactElement {
  const { arc, track, fill } = VARIANT_COLORS[variant];
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH };
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - progress.get()) }));
  return (
    <View style={[layoutStyles.center, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} fill={colors[fill]} stroke={colors[track]} />
          <AnimatedCircle
            {...circleProps}
            fill="none"
            stroke={colors[arc]}
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
