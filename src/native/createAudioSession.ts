import { Platform } from 'react-native';
import { audioSessionModule, type AudioState, type OutputDevice } from '../../modules/audio-session';
import type { Role } from '../core/models/role';
import type { AudioSession } from '../core/platform/AudioSession';

// Android plays media on a connected headset in preference to the speaker.
const ROUTES_BY_PRIORITY = ['bluetooth', 'headphones', 'speaker', 'earpiece', 'other'] as const;

function selectOutputDevice(devices: OutputDevice[]): OutputDevice {
  const [firstDevice] = ROUTES_BY_PRIORITY.flatMap((route) =>
    devices.filter((device) => device.route === route),
  );
  return firstDevice ?? { route: 'speaker', name: '' };
}

export function createAudioSession(): AudioSession {
  let activeRole: Role | null = null;

  function isInterrupted(state: AudioState): boolean {
    return state === 'interrupted' || (state === 'ringing' && activeRole === 'parent');
  }

  return {
    requiresOpenStream: Platform.OS === 'ios',
    async activate(role) {
      activeRole = role;
      // iOS otherwise records from any connected Bluetooth headset, which may be in another room.
      const prefersBuiltInMicrophone = role === 'baby';
      return !isInterrupted(await audioSessionModule.activate(prefersBuiltInMicrophone));
    },
    deactivate() {
      activeRole = null;
      return audioSessionModule.deactivate();
    },
    onInterruptionChange(listener) {
      const subscription = audioSessionModule.addListener('onStateChange', ({ state }) => {
        listener(isInterrupted(state));
      });
      return () => subscription.remove();
    },
    async getOutput() {
      const { volume, alarmVolume, devices } = await audioSessionModule.getOutput();
      const { route, name } = selectOutputDevice(devices);
      return { volume, alarmVolume, route, deviceName: name };
    },
    startAlarm: () => audioSessionModule.startAlarm(),
    stopAlarm: () => audioSessionModule.stopAlarm(),
    playChime: () => audioSessionModule.playChime(),
  };
}
