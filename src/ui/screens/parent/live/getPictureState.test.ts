import type { CameraStatus } from '../../../../core/parent/monitor/cameraStatus';
import type { VideoState } from '../../../../core/parent/monitor/VideoMonitor';
import { getPictureState, isPictureCovered } from './getPictureState';

function getMonitoredState(linkStatus: CameraStatus, videoStatus: VideoState['status']) {
  const monitor = { link: { status: linkStatus }, video: { status: videoStatus } };
  return getPictureState({ monitor, isViewReported: true, isAtLimit: true });
}

test.each<CameraStatus>([
  'reconnecting',
  'offline',
  'playbackInterrupted',
  'microphoneUnavailable',
  'microphoneSilent',
  'stopped',
  'unpaired',
  'premiumRequired',
  'viewerLimitReached',
])('covers even a moving picture while the status is %s', (linkStatus) => {
  expect(isPictureCovered(getMonitoredState(linkStatus, 'playing'))).toBe(true);
});

test.each(['off', 'starting', 'playing'] as const)(
  'leaves a first connection uncovered while its video is %s',
  (videoStatus) => {
    expect(isPictureCovered(getMonitoredState('connecting', videoStatus))).toBe(false);
  },
);

test('reports a frozen picture with live sound as paused', () => {
  expect(getMonitoredState('live', 'paused')).toBe('paused');
});

test('reports a frozen picture as a fault before any sound has played', () => {
  expect(getMonitoredState('connecting', 'paused')).toBe('fault');
});

test.each([
  { isViewReported: false, isAtLimit: false, expectedState: 'waiting' },
  { isViewReported: true, isAtLimit: false, expectedState: 'notMonitored' },
  { isViewReported: true, isAtLimit: true, expectedState: 'overLimit' },
])(
  'is $expectedState without a monitor when isViewReported is $isViewReported and isAtLimit is $isAtLimit',
  ({ expectedState, ...facts }) => {
    expect(getPictureState({ monitor: undefined, ...facts })).toBe(expectedState);
  },
);
