import type { AlarmState } from '../../../../core/parent/alerts/CameraAlarm';
import { useParentServices } from '../../../contexts';
import { useDerivedValue } from '../../../hooks/useDerivedValue';

/** Returns the most urgent alarm status of all monitored cameras. */
export function useAlarmStatus(): AlarmState['status'] {
  const { state } = useParentServices().monitoring;
  return useDerivedValue(state, () => {
    const statuses = state.monitors.map(({ alarm }) => alarm.status);
    if (statuses.includes('ringing')) return 'ringing';
    return statuses.includes('silenced') ? 'silenced' : 'off';
  });
}
