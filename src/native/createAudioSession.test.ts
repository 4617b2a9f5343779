import { Platform } from 'react-native';
import { nativeAudioSession } from '../../test/support/native/localModules';
import { createAudioSession } from './createAudioSession';

afterEach(() => jest.clearAllMocks());

test('requires an open stream only on iOS', () => {
  expect(createAudioSession().requiresOpenStream).toBe(Platform.select({ ios: true, android: false }));
});

test.each([
  ['parent', 'available', true],
  ['parent', 'ringing', false],
  ['parent', 'interrupted', false],
  ['baby', 'ringing', true],
  ['baby', 'interrupted', false],
] as const)('activation as %s while audio is %s resolves with %s', async (role, state, expected) => {
  nativeAudioSession.activate.mockResolvedValueOnce(state);

  await expect(createAudioSession().activate(role)).resolves.toBe(expected);
});

test.each([
  ['baby', true],
  ['parent', false],
] as const)(
  'activation as %s sets the preference for the built-in microphone to %s',
  async (role, expected) => {
    await createAudioSession().activate(role);

    expect(nativeAudioSession.activate).toHaveBeenCalledWith(expected);
  },
);

test('reports the start and the end of an interruption', async () => {
  const audioSession = createAudioSession();
  const listener = jest.fn();
  audioSession.onInterruptionChange(listener);
  await audioSession.activate('parent');

  nativeAudioSession.sendEvent('onStateChange', { state: 'ringing' });
  nativeAudioSession.sendEvent('onStateChange', { state: 'available' });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('selects the headset when the system lists every connected output', async () => {
  nativeAudioSession.getOutput.mockResolvedValueOnce({
    volume: 0.4,
    alarmVolume: 0.9,
    devices: [
      { route: 'earpiece', name: 'Pixel 4' },
      { route: 'speaker', name: 'Pixel 4' },
      { route: 'bluetooth', name: 'Earbuds' },
    ],
  });

  const output = await createAudioSession().getOutput();

  expect(output).toEqual({ volume: 0.4, alarmVolume: 0.9, route: 'bluetooth', deviceName: 'Earbuds' });
});

test('selects the speaker among the built-in outputs', async () => {
  const devices = (['earpiece', 'other', 'speaker'] as const).map((route) => ({ route, name: 'Pixel 4' }));
  nativeAudioSession.getOutput.mockResolvedValueOnce({ volume: 1, alarmVolume: 1, devices });

  const { route } = await createAudioSession().getOutput();

  expect(route).toBe('speaker');
});

test.each(['deactivate', 'startAlarm', 'stopAlarm', 'playChime'] as const)(
  '%s calls the native module',
  async (method) => {
    await createAudioSession()[method]();

    expect(nativeAudioSession[method]).toHaveBeenCalledTimes(1);
  },
);
