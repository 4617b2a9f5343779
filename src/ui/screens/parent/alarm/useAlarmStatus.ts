import type { AlarmState } from '../../../../core/parent/alerts/CameraAlarm';
import { useParentServices } from '../../../contexts';
import { useProxySelector } from '../../../hooks/useProxySelector';

/** Returns the most urgent alarm status of all monitored cameras. */
export function useAlarmStatus(): AlarmState['status'] {
  const { state } = useParentServices().monitoring;
  return useProxySelector(state, () => {
    const statuses = state.monitors.map(({ alarm }) => alarm.status);
    if (statuses.includes('ringing')) return 'ringing';
    return statuses.includes('silenced') ? 'silenced' : 'off';
  });
}
