import type { TFunction } from 'i18next';
import { getCameraStatusText } from './cameraStatusText';
import type { MonitoringSummary } from './summarizeMonitoring';
import type { MonitoredCamera } from './useMonitoredCameras';

type TitleKey = 'fault' | 'sound' | 'connecting' | 'listening' | 'monitoring';

function getTitle(t: TFunction, key: TitleKey, cameras: readonly MonitoredCamera[]): string {
  const [camera] = cameras;
  return camera && cameras.length === 1
    ? t(`status.bar.${key}.named`, { name: camera.name })
    : t(`status.bar.${key}.counted`, { count: cameras.length });
}

export function getMonitoringBarText(
  t: TFunction,
  { condition, cameras }: MonitoringSummary,
  formatTimeSince: (timestampMs: number) => string,
): { title: string; detail: string } {
  const changeTimes = cameras.map(({ sound }) => sound.changedAt);
  const liveKey = cameras.some(({ isMuted }) => isMuted) ? 'monitoring' : 'listening';
  switch (condition) {
    case 'fault':
      return {
        title: getTitle(t, condition, cameras),
        detail: getCameraStatusText(t, cameras[0].link).title,
      };
    case 'sound':
      return {
        title: getTitle(t, condition, cameras),
        detail: t('status.bar.soundFor', { duration: formatTimeSince(Math.min(...changeTimes)) }),
      };
    case 'connecting':
      return { title: getTitle(t, condition, cameras), detail: t('status.bar.notHeardYet') };
    case 'unknown':
      return { title: getTitle(t, liveKey, cameras), detail: t('status.bar.levelUnknown') };
    case 'quiet':
      return {
        title: getTitle(t, liveKey, cameras),
        detail: t(cameras.length === 1 ? 'status.bar.quietFor' : 'status.bar.allQuietFor', {
          duration: formatTimeSince(Math.max(...changeTimes)),
        }),
      };
  }
}
