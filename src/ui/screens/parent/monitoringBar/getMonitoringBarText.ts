import type { TFunction } from 'i18next';
import { getCameraStatusText } from '../getCameraStatusText';
import type { MonitoredCamera } from '../useMonitoredCameras';
import type { MonitoringSummary } from './summarizeMonitoring';

type PhraseKey =
  'fault' | 'sound' | 'connecting' | 'listening' | 'monitoring' | 'muted' | 'mutedWithoutAlerts';

/** Names a single camera, and counts several. */
export function describeCameras(t: TFunction, key: PhraseKey, cameras: readonly MonitoredCamera[]): string {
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
  const liveKey = cameras.some(({ isMuted }) => isMuted) ? 'monitoring' : 'listening';
  switch (condition) {
    case 'fault':
      return {
        title: describeCameras(t, condition, cameras),
        detail: getCameraStatusText(t, cameras[0].link).title,
      };
    case 'sound':
      return {
        title: describeCameras(t, condition, cameras),
        detail: t('status.bar.rightNow'),
      };
    case 'connecting':
      return { title: describeCameras(t, condition, cameras), detail: t('status.bar.notHeardYet') };
    case 'unknown':
      return { title: describeCameras(t, liveKey, cameras), detail: t('status.bar.levelUnknown') };
    case 'quiet':
      return {
        title: describeCameras(t, liveKey, cameras),
        detail: t(cameras.length === 1 ? 'status.bar.quietFor' : 'status.bar.allQuietFor', {
          duration: formatTimeSince(Math.max(...cameras.map(({ sound }) => sound.changedAt))),
        }),
      };
  }
}
