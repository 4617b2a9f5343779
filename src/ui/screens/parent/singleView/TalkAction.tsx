import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { logRejection } from '../../../../core/runtime/logRejection';
import { showToast } from '../../../components/showToast';
import { useAppServices } from '../../../contexts';
import { getActivationProps } from '../live/getActivationProps';
import { ViewAction, type CameraActionProps } from '../live/ViewAction';
import { useMonitor } from '../useMonitor';
import { useMonitorState } from '../useMonitorState';

/** Talks while held. With a screen reader, one double tap starts and the next one stops. */
export function TalkAction({ cameraId, variant }: CameraActionProps): ReactElement {
  const { t } = useTranslation();
  const { permissions, platform } = useAppServices();
  const { haptics, logger } = platform;
  const talkback = useMonitor(cameraId)?.talkback;
  const state = useMonitorState(cameraId);
  const isTalking = state?.talkback.isTalking ?? false;
  // A button that is unmounted while held, by a rotation or an alarm, reports no release.
  useEffect(() => () => talkback?.stop(), [talkback]);

  function startTalking(): void {
    if (talkback) logRejection(logger, 'startTalkback', talkback.start());
  }

  function stopTalking(): void {
    talkback?.stop();
  }

  function showHoldHint(): void {
    // Without the permission, the hint would replace the toast that explains the refusal.
    if (permissions.state.statuses.microphone === 'granted') showToast('info', t('monitor.talk.hold'));
  }

  return (
    <ViewAction
      variant={variant}
      icon={Mic}
      label={t(isTalking ? 'monitor.talk.active' : 'monitor.talk.label')}
      isActive={isTalking}
      isDimmedOnPress={!isTalking}
      disabled={state?.link.status !== 'live'}
      onPressIn={startTalking}
      onPressOut={stopTalking}
      // With onLongPress set, onPress follows only a press that was too short to say anything.
      onLongPress={() => haptics.playFeedback('selection')}
      onPress={showHoldHint}
      {...getActivationProps(t('monitor.talk.toggle'), isTalking ? stopTalking : startTalking)}
    />
  );
}
