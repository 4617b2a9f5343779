import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useAndroidBack } from '../useAndroidBack';
import { Portal } from './Portal';

type Placement = 'bottom' | 'center';

const SAFE_EDGES: Record<Placement, Edge[]> = {
  bottom: ['top', 'left', 'right'],
  center: ['top', 'left', 'right', 'bottom'],
};

interface ModalLayerProps {
  placement: Placement;
  /** Called for a backdrop press, Android Back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

export function ModalLayer({ placement, onDismiss, children }: ModalLayerProps): ReactElement {
  useAndroidBack(onDismiss);
  // A keyboard that is open already belongs to a field that the layer covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={styles.backdrop}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="backdrop"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <SafeAreaView edges={SAFE_EDGES[placement]} style={[styles.content, styles[placement]]}>
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end', paddingTop: spacing.sm },
  center: { justifyContent: 'center', padding: spacing.screen },
});
