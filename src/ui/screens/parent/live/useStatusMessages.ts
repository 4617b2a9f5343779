import { useTranslation } from 'react-i18next';
import { getCameraStatusText } from '../getCameraStatusText';
import { useMonitoredCameras } from '../useMonitoredCameras';

/** Returns a message such as "Nursery: Live" for each monitored camera. */
export function useStatusMessages(): { cameraId: string; message: string }[] {
  const { t } = useTranslation();
  return useMonitoredCameras().map(({ id, name, link }) => ({
    cameraId: id,
    message: t('monitor.cameraStatus', { name, status: getCameraStatusText(t, link).title }),
  }));
}
