import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { getAlarmCause } from '../../../../core/parent/alerts/getAlarmCause';
import { useParentServices } from '../../../contexts';
import { useFormatters } from '../../../hooks/useFormatters';

export interface DisplayedAlarm {
  cameraId: string;
  cameraName: string;
  /** The time and the likely cause. */
  message: string;
  silencedUntil: number;
}

/** Describes every ringing or silenced alarm. */
export function useAlarms(): { title: string; alarms: DisplayedAlarm[] } {
  const { t } = useTranslation();
  const { formatClockTime, formatPercent } = useFormatters();
  const { cameras, monitoring } = useParentServices();
  const { devices } = useSnapshot(cameras.state);
  const { monitors } = useSnapshot(monitoring.state);
  const alarms = monitors
    .filter(({ alarm }) => alarm.status !== 'off')
    .map(({ cameraId, alarm, link }) => ({
      cameraId,
      cameraName: devices.find(({ id }) => id === cameraId)?.name ?? '',
      silencedUntil: alarm.silencedUntil,
      message: t(`alarm.cause.${getAlarmCause(link)}`, {
        time: formatClockTime(link.lostAt),
        percent: formatPercent(link.deviceStatus?.batteryLevel ?? 0),
      }),
    }));
  const [firstAlarm] = alarms;
  const title =
    firstAlarm && alarms.length === 1
      ? t('alarm.title', { name: firstAlarm.cameraName })
      : t('alarm.countedTitle', { count: alarms.length });
  return { title, alarms };
}
