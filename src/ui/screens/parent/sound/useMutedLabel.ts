import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { useMonitorState } from '../useMonitorState';
import { usePairedCamera } from '../usePairedCamera';

/** Returns null unless the camera is muted. */
export function useMutedLabel(cameraId: string): string | null {
  const { t } = useTranslation();
  const isMuted = usePairedCamera(cameraId)?.view.muted;
  const isSnoozed = useMonitorState(cameraId)?.soundAlerts.isSnoozed;
  const { areSoundAlertsEnabled } = useSnapshot(useParentServices().alertPreferences.state);
  if (!isMuted) return null;
  if (!areSoundAlertsEnabled) return t('status.mutedWithoutAlerts');
  return t(isSnoozed ? 'monitor.sound.snoozed' : 'status.muted');
}
