import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { colors } from '../../../theme/colors';
import { durationsMs, spacing } from '../../../theme/metrics';

interface FullScreenLayerProps {
  testID: string;
  /** Fills the window, and receives the touches that `children` do not. */
  background: ReactNode;
  /** Called for Android Back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A black layer that covers every screen and sheet, the status bar and the keyboard. */
export function FullScreenLayer({
  testID,
  background,
  onDismiss,
  children,
}: FullScreenLayerProps): ReactElement {
  useAndroidBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View
      testID={testID}
      entering={FadeIn.duration(durationsMs.normal)}
      exiting={FadeOut.duration(durationsMs.normal)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <StatusBar hidden style="light" />
      {background}
      <SafeAreaView style={styles.content}>{children}</SafeAreaView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.black },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.screen,
    pointerEvents: 'box-none',
  },
});
