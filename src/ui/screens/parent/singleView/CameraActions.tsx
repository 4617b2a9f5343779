import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NightAndLockActions } from '../live/NightAndLockActions';
import { ViewAction, type CameraActionProps } from '../live/ViewAction';
import { useMuteToggle } from '../sound/useMuteToggle';
import { useMonitorState } from '../useMonitorState';
import { LightAction } from './LightAction';
import { TalkAction } from './TalkAction';

export function CameraActions(props: CameraActionProps): ReactElement {
  return (
    <>
      <MuteAction {...props} />
      <TalkAction {...props} />
      <LightAction {...props} />
      <NightAndLockActions variant={props.variant} />
    </>
  );
}

function MuteAction({ cameraId, variant }: CameraActionProps): ReactElement {
  const { t } = useTranslation();
  const { isMuted, actionLabel, toggleMute } = useMuteToggle(cameraId);
  const isLive = useMonitorState(cameraId)?.link.status === 'live';
  return (
    <ViewAction
      variant={variant}
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'status.muted' : 'monitor.controls.soundOn')}
      aria-label={actionLabel}
      isActive={isLive && !isMuted}
      onPress={toggleMute}
    />
  );
}
