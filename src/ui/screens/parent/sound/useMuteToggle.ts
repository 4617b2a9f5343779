import { useTranslation } from 'react-i18next';
import { useAppServices, useParentServices } from '../../../contexts';
import { usePairedCamera } from '../usePairedCamera';

interface MuteToggle {
  isMuted: boolean;
  actionLabel: string;
  toggleMute: () => void;
}

export function useMuteToggle(cameraId: string): MuteToggle {
  const { t } = useTranslation();
  const { haptics } = useAppServices().platform;
  const { cameras } = useParentServices();
  const camera = usePairedCamera(cameraId);
  const isMuted = camera?.view.muted ?? false;
  return {
    isMuted,
    actionLabel: t(isMuted ? 'monitor.controls.unmute' : 'monitor.controls.mute', { name: camera?.name }),
    toggleMute: () => {
      haptics.playFeedback('selection');
      cameras.updateView(cameraId, { muted: !isMuted });
    },
  };
}
