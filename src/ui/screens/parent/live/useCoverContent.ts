import CircleStop from 'lucide-react-native/icons/circle-stop';
import Sparkles from 'lucide-react-native/icons/sparkles';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '../../../../core/models/limits';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCameraStatusText } from '../getCameraStatusText';
import { useMonitorState } from '../useMonitorState';
import type { PictureState } from './getPictureState';

const COUNTER_INTERVAL_MS = 1_000;
const IDLE_INTERVAL_MS = 60_000;

/** Describes a `state` in which the picture is covered. */
export function useCoverContent(
  cameraId: string,
  state: PictureState,
): ReturnType<typeof getCameraStatusText> {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const link = useMonitorState(cameraId)?.link;
  const nowMs = useCurrentTime(link?.status === 'reconnecting' ? COUNTER_INTERVAL_MS : IDLE_INTERVAL_MS);

  if (state === 'overLimit') {
    const description = t('monitor.picture.overLimit', { count: FREE_LIMITS.maxLiveCameras });
    return { icon: Sparkles, tone: 'premium', title: t('common.premium'), description };
  }
  if (!link) {
    const description = t('monitor.picture.notMonitoredHint');
    return { icon: CircleStop, tone: 'neutral', title: t('monitor.picture.notMonitored'), description };
  }
  if (state === 'paused') {
    const isOverheated = link.deviceStatus?.cameraState === 'overheated';
    const description = t(isOverheated ? 'monitor.picture.pausedByHeat' : 'monitor.picture.pausedHint');
    return { icon: VideoOff, tone: 'accent', title: t('monitor.picture.paused'), description };
  }
  const content = getCameraStatusText(t, link);
  if (link.status !== 'reconnecting' || link.hint) return content;
  const duration = formatDuration(nowMs - link.lostAt);
  return { ...content, description: t('monitor.picture.notHeardFor', { duration }) };
}
