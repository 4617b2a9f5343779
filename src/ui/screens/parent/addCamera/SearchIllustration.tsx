import Baby from 'lucide-react-native/icons/baby';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';

const DIAMETER = 220;
const PULSE_TIMING = { duration: 2_400, easing: Easing.out(Easing.quad) };
const REPEAT_FOREVER = -1;

/** Concentric rings with a pulse. With Reduce Motion, Reanimated skips to the end, where the pulse is invisible. */
export function SearchIllustration(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, PULSE_TIMING), REPEAT_FOREVER)), [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));
  return (
    <View aria-hidden style={[styles.circle, styles.outerRing]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.circle, styles.tint, pulseStyle]} />
      <View style={[styles.circle, styles.innerRing]}>
        <View style={[styles.circle, styles.tint, styles.center]}>
          <Icon icon={Baby} color="accent" size={40} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1, borderRadius: radii.full },
  outerRing: { alignSelf: 'center', width: DIAMETER, borderWidth: 1, borderColor: colors.divider },
  innerRing: { width: DIAMETER * 0.68, borderWidth: 1, borderColor: colors.border },
  center: { width: DIAMETER * 0.36 },
  tint: { backgroundColor: colors.accentTint },
});
