import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { useAlarmStatus } from '../alarm/useAlarmStatus';

/** A live view gives the space of its controls to the lock and to a ringing alarm. */
export function useHasControls(): boolean {
  const { isLocked } = useSnapshot(useParentServices().liveView.state);
  const alarmStatus = useAlarmStatus();
  return !isLocked && alarmStatus !== 'ringing';
}
