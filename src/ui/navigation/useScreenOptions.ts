import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    // From iOS 26 a swipe anywhere goes back by default, which competes with the zoom slider and with Talk.
    fullScreenGestureEnabled: false,
  };
}
