import type { AccessibilityProps } from 'react-native';

/** Replaces the touch that a screen reader's double tap would send. VoiceOver and TalkBack use different props. */
export function getActivationProps(label: string, onActivate: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
