import { act } from '@testing-library/react-native';
import { advanceTime } from '../scenarios';

/** Advances the fake timers by `durationMs`, and renders the result on every device. */
export async function advanceScreens(durationMs = 0) {
  await act(() => advanceTime(durationMs));
}
