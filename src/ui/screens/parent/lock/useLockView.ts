import { useAppServices, useParentServices } from '../../../contexts';

/** Returns the function that locks the current live view. */
export function useLockView(): () => void {
  const { haptics } = useAppServices().platform;
  const { liveView } = useParentServices();
  return () => {
    haptics.playFeedback('impact');
    liveView.lock();
  };
}
