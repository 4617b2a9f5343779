import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { MessageState } from '../../../components/MessageState';
import { Spinner } from '../../../components/Spinner';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useBabyServices } from '../../../contexts';

/** Says why there is no preview. */
export function CameraStateMessage(): ReactElement | null {
  const { t } = useTranslation();
  const { cameraState } = useSnapshot(useBabyServices().camera.state);
  useAnnouncement(cameraState === 'active' ? null : t(`baby.camera.${cameraState}.title`));
  if (cameraState === 'active') return null;
  return (
    <MessageState
      icon={cameraState === 'overheated' ? ThermometerSun : VideoOff}
      illustration={cameraState === 'starting' ? <Spinner size="large" /> : undefined}
      tone="danger"
      title={t(`baby.camera.${cameraState}.title`)}
      message={t(`baby.camera.${cameraState}.message`)}
    />
  );
}
