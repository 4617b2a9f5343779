import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { useAlarmStatus } from '../alarm/useAlarmStatus';

/** Returns false while the lock panel or a ringing alarm replaces the controls of a live view. */
export function useHasControls(): boolean {
  const { isLocked } = useSnapshot(useParentServices().liveView.state);
  const alarmStatus = useAlarmStatus();
  return !isLocked && alarmStatus !== 'ringing';
}
