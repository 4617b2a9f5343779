import { AppRegistry } from 'react-native';
import { nativeBackgroundActions } from '../../test/support/native/nativeBackgroundActions';
import { setOperatingSystem } from '../../test/support/native/setOperatingSystem';
import { createForegroundService } from './createForegroundService';

const SERVICE_START_DELAY_MS = 100;
const PARENT_OPTIONS = { role: 'parent', title: 'Monitoring', body: 'Nursery' } as const;

jest.useFakeTimers();

async function createService({ isForeground = true } = {}) {
  setOperatingSystem('android');
  // Android runs the headless task some time after the start request, once the service is in the foreground.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_taskName, getTask) => {
    setTimeout(() => void getTask()({}), SERVICE_START_DELAY_MS);
  });
  const service = createForegroundService({ isForeground: () => isForeground, onChange: () => jest.fn() });
  // The library is a singleton that an earlier test may have left running.
  await service.stop();
  jest.clearAllMocks();
  return service;
}

test.each([
  ['baby', ['camera', 'microphone']],
  ['parent', ['mediaPlayback']],
] as const)('starts the %s service with the types %j', async (role, foregroundServiceType) => {
  const service = await createService();

  await Promise.all([service.start({ ...PARENT_OPTIONS, role }), jest.runAllTimersAsync()]);

  expect(nativeBackgroundActions.start).toHaveBeenCalledWith(
    expect.objectContaining({ foregroundServiceType, taskTitle: 'Monitoring', taskDesc: 'Nursery' }),
  );
});

test('updates the notification of a running service without a restart', async () => {
  const service = await createService();

  await Promise.all([
    service.start(PARENT_OPTIONS),
    service.start({ ...PARENT_OPTIONS, body: 'Playroom' }),
    jest.runAllTimersAsync(),
  ]);

  expect(nativeBackgroundActions.start).toHaveBeenCalledTimes(1);
  expect(nativeBackgroundActions.updateNotification).toHaveBeenCalledWith(
    expect.objectContaining({ taskDesc: 'Playroom' }),
  );
});

test('restarts the service for another role', async () => {
  const service = await createService();

  await Promise.all([
    service.start(PARENT_OPTIONS),
    service.start({ ...PARENT_OPTIONS, role: 'baby' }),
    jest.runAllTimersAsync(),
  ]);

  expect(nativeBackgroundActions.stop).toHaveBeenCalledTimes(1);
  expect(nativeBackgroundActions.start).toHaveBeenCalledTimes(2);
});

test('delays a stop until the service has started', async () => {
  const service = await createService();
  void service.start(PARENT_OPTIONS);
  void service.stop();

  await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS - 1);
  expect(nativeBackgroundActions.stop).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(nativeBackgroundActions.stop).toHaveBeenCalledTimes(1);
});

test('rejects when the system never starts the service', async () => {
  const service = await createService();
  jest.mocked(AppRegistry.registerHeadlessTask).mockImplementation(jest.fn());

  const result = Promise.all([service.start(PARENT_OPTIONS), jest.runAllTimersAsync()]);

  await expect(result).rejects.toThrow('did not start within 10000 ms');
});

test('refuses to start in the background', async () => {
  const service = await createService({ isForeground: false });

  await expect(service.start(PARENT_OPTIONS)).rejects.toThrow('cannot start in the background');
  expect(nativeBackgroundActions.start).not.toHaveBeenCalled();
});

test('starts no service on iOS', async () => {
  setOperatingSystem('ios');
  jest.clearAllMocks();
  const service = createForegroundService({ isForeground: () => true, onChange: () => jest.fn() });

  await service.start(PARENT_OPTIONS);

  expect(nativeBackgroundActions.start).not.toHaveBeenCalled();
});
