import type { CameraStatus } from '../../../../core/parent/monitor/cameraStatus';
import type { VideoState } from '../../../../core/parent/monitor/VideoMonitor';

export type PictureState =
  | 'playing'
  /** No frame has arrived yet, so there is nothing to cover. */
  | 'waiting'
  | 'paused'
  /** The camera is monitored and not live. Its link status names the cause. */
  | 'fault'
  | 'notMonitored'
  | 'overLimit';

interface PictureFacts {
  monitor: { link: { status: CameraStatus }; video: Pick<VideoState, 'status'> } | undefined;
  /** False for a screen's first render, which precedes the navigation report that starts the monitor. */
  isViewReported: boolean;
  isAtLimit: boolean;
}

export function getPictureState({ monitor, isViewReported, isAtLimit }: PictureFacts): PictureState {
  if (!monitor) {
    if (isAtLimit) return 'overLimit';
    return isViewReported ? 'notMonitored' : 'waiting';
  }
  const { link, video } = monitor;
  // The first frame can precede the proof of audio, so `connecting` does not cover a moving picture.
  if (link.status !== 'live' && link.status !== 'connecting') return 'fault';
  if (video.status === 'paused') return link.status === 'live' ? 'paused' : 'fault';
  return video.status === 'playing' ? 'playing' : 'waiting';
}

export function isPictureCovered(state: PictureState): boolean {
  return state !== 'playing' && state !== 'waiting';
}
