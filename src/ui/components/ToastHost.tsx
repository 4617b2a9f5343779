import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { layoutStyles } from '../theme/layoutStyles';
import { durationsMs, spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { Banner } from './Banner';
import type { ToastType } from './showToast';

function createToastRenderer(icon: LucideIcon, tone: Tone): ToastConfig[string] {
  return ({ isVisible, text1, text2 }) =>
    isVisible &&
    text1 !== undefined && (
      <View style={[layoutStyles.column, styles.toast]}>
        <Banner icon={icon} tone={tone} title={text1} message={text2} />
      </View>
    );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: createToastRenderer(CircleCheck, 'success'),
  error: createToastRenderer(CircleAlert, 'danger'),
  info: createToastRenderer(Info, 'neutral'),
};

/** Render once, as the last child of the app's root view. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.normal }}
    />
  );
}

const styles = StyleSheet.create({
  // A toast covers the header, whose buttons must stay usable.
  toast: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
});
