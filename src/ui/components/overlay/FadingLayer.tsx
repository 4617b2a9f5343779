import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { FadeOut, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../theme/metrics';

/** Fills its parent, and fades in when mounted and out when unmounted. */
export function FadingLayer({
  children,
  ...viewProps
}: Pick<ViewProps, 'aria-hidden' | 'children'>): ReactElement {
  // An `entering` animation can mount its view hidden, and a hidden field ignores `autoFocus`.
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.fast })), [opacity]);
  return (
    <Animated.View
      {...viewProps}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}
