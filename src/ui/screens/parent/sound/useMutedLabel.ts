import { useTranslation } from 'react-i18next';
import { useMonitorState } from '../useMonitorState';
import { usePairedCamera } from '../usePairedCamera';

/** Returns null unless the camera is muted. */
export function useMutedLabel(cameraId: string): string | null {
  const { t } = useTranslation();
  const isMuted = usePairedCamera(cameraId)?.view.muted;
  const isSnoozed = useMonitorState(cameraId)?.soundAlerts.isSnoozed;
  if (!isMuted) return null;
  return t(isSnoozed ? 'monitor.sound.snoozed' : 'status.muted');
}
