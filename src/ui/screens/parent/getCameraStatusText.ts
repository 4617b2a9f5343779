import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { PREMIUM_LIMITS } from '../../../core/models/limits';
import type { CameraStatus } from '../../../core/parent/monitor/cameraStatus';
import type { LinkState } from '../../../core/parent/monitor/LinkMonitor';
import type { Tone } from '../../theme/tones';

interface CameraStatusText {
  title: string;
  /** The likely cause when there is a hint. It has no final period. */
  description: string;
  icon: LucideIcon;
  tone: Tone;
}

const STATUS_STYLES: Record<CameraStatus, Pick<CameraStatusText, 'icon' | 'tone'>> = {
  connecting: { icon: Wifi, tone: 'neutral' },
  live: { icon: Volume2, tone: 'success' },
  reconnecting: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'danger' },
  playbackInterrupted: { icon: PhoneCall, tone: 'danger' },
  microphoneUnavailable: { icon: MicOff, tone: 'danger' },
  microphoneSilent: { icon: MicOff, tone: 'danger' },
  stopped: { icon: VideoOff, tone: 'danger' },
  unpaired: { icon: Unlink, tone: 'danger' },
  premiumRequired: { icon: Sparkles, tone: 'premium' },
  viewerLimitReached: { icon: Users, tone: 'accent' },
};

export function getCameraStatusText(
  t: TFunction,
  { status, hint }: Pick<LinkState, 'status' | 'hint'>,
): CameraStatusText {
  return {
    ...STATUS_STYLES[status],
    title: t(`status.camera.${status}.title`),
    description: hint
      ? t(`status.hint.${hint}`)
      : t(`status.camera.${status}.description`, { maxViewerCount: PREMIUM_LIMITS.maxViewersPerCamera }),
  };
}
