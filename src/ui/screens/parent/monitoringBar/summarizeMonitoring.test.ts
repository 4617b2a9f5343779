import type { CameraStatus } from '../../../../core/parent/monitor/cameraStatus';
import type { SoundStatus } from '../../../../core/parent/sound/SoundMonitor';
import { summarizeMonitoring } from './summarizeMonitoring';

function createCamera(name: string, status: CameraStatus, soundStatus: SoundStatus) {
  return {
    id: name,
    name,
    isMuted: false,
    link: { status, hint: null },
    sound: { status: soundStatus, changedAt: 0 },
  };
}

const quietCamera = createCamera('Nursery', 'live', 'quiet');

test('returns null without cameras', () => {
  expect(summarizeMonitoring([])).toBeNull();
});

test('is quiet when every camera is quiet', () => {
  const cameras = [quietCamera, createCamera('Playroom', 'live', 'quiet')];

  expect(summarizeMonitoring(cameras)).toEqual({ condition: 'quiet', cameras });
});

test.each<[string, CameraStatus, SoundStatus]>([
  ['sound', 'live', 'sound'],
  ['unknown', 'live', 'unknown'],
  ['connecting', 'connecting', 'unknown'],
  ['fault', 'reconnecting', 'unknown'],
  ['fault', 'microphoneSilent', 'unknown'],
  ['fault', 'premiumRequired', 'unknown'],
  ['fault', 'playbackInterrupted', 'sound'],
])('reports %s when one of two cameras is %s with sound status %s', (condition, status, soundStatus) => {
  const camera = createCamera('Playroom', status, soundStatus);

  expect(summarizeMonitoring([quietCamera, camera])).toEqual({ condition, cameras: [camera] });
});

test('reports a fault before a sound', () => {
  const cameras = [createCamera('Nursery', 'live', 'sound'), createCamera('Playroom', 'offline', 'unknown')];

  expect(summarizeMonitoring(cameras)?.condition).toBe('fault');
});
