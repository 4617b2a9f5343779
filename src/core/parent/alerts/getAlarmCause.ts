import type { ConnectionHint } from '../monitor/cameraStatus';
import type { LinkState } from '../monitor/LinkMonitor';

type AlarmCause =
  | ConnectionHint
  | 'connectionLost'
  | 'neverConnected'
  | 'recovering'
  | 'refused'
  | 'microphoneUnavailable'
  | 'microphoneSilent'
  | 'stopped'
  | 'unpaired';

export function getAlarmCause({
  status,
  hint,
  hasBeenLive,
}: Pick<LinkState, 'status' | 'hint' | 'hasBeenLive'>): AlarmCause {
  switch (status) {
    // Audio arrives again, and the alarm lasts until it is stable.
    case 'live':
    case 'playbackInterrupted':
      return 'recovering';
    case 'connecting':
    case 'reconnecting':
    case 'offline':
      return hint ?? (hasBeenLive ? 'connectionLost' : 'neverConnected');
    case 'premiumRequired':
    case 'viewerLimitReached':
      return 'refused';
    default:
      return status;
  }
}
