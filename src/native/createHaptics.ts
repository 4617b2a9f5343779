import * as ExpoHaptics from 'expo-haptics';
import { Vibration } from 'react-native';
import type { HapticFeedback, Haptics } from '../core/platform/Haptics';
import type { Logger } from '../core/platform/Logger';
import { logRejection } from '../core/runtime/logRejection';

// Android treats a vibration of up to 1 s as touch feedback, which the user can turn off. iOS ignores the duration.
const VIBRATION_DURATION_MS = 1_200;

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export function createHaptics(logger: Logger): Haptics {
  return {
    playFeedback: (feedback) => logRejection(logger, 'playFeedback', FEEDBACK_PLAYERS[feedback]()),
    vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
  };
}
