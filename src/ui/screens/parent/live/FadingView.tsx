import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../../theme/metrics';

/** Stays mounted while invisible, so the layout and any sheet that its children opened remain. */
export function FadingView({ isVisible, style, children }: ViewProps & { isVisible: boolean }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationsMs.normal }),
  }));
  return (
    <View aria-hidden={!isVisible} style={[style, isVisible ? styles.visible : styles.invisible]}>
      <Animated.View style={fadeStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  invisible: { pointerEvents: 'none' },
});
