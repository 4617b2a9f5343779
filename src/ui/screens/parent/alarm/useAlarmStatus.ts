import { useSnapshot } from 'valtio';
import type { AlarmState } from '../../../../core/parent/alerts/CameraAlarm';
import { useParentServices } from '../../../contexts';

/** Returns the most urgent alarm status of all monitored cameras. */
export function useAlarmStatus(): AlarmState['status'] {
  const { monitors } = useSnapshot(useParentServices().monitoring.state);
  const statuses = monitors.map(({ alarm }) => alarm.status);
  if (statuses.includes('ringing')) return 'ringing';
  return statuses.includes('silenced') ? 'silenced' : 'off';
}
