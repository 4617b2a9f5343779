import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { installAppState } from '../../test/support/native/installAppState';
import { setOperatingSystem } from '../../test/support/native/setOperatingSystem';
import { createDisplay } from './createDisplay';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const USER_BRIGHTNESS = 0.7;

afterEach(() => jest.clearAllMocks());

function createFixture() {
  const screen = { brightness: USER_BRIGHTNESS };
  function setScreenBrightness(brightness: number) {
    screen.brightness = brightness;
    return Promise.resolve();
  }
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(() => Promise.resolve(screen.brightness));
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(setScreenBrightness);
  const setAppState = installAppState();
  return { display: createDisplay({ logError: jest.fn() }), screen, setAppState };
}

test('sets the brightness', async () => {
  const { display, screen } = createFixture();

  await display.setBrightness(0);

  expect(screen.brightness).toBe(0);
});

test("iOS: restores the user's brightness after overlapping changes", async () => {
  setOperatingSystem('ios');
  const { display, screen } = createFixture();

  await Promise.all([display.setBrightness(0), display.setBrightness(0.3), display.setBrightness(null)]);

  expect(screen.brightness).toBe(USER_BRIGHTNESS);
});

test("iOS: restores the user's brightness when the user leaves the app", async () => {
  setOperatingSystem('ios');
  const { display, screen, setAppState } = createFixture();
  await display.setBrightness(0);

  setAppState('inactive');
  await jest.runAllTimersAsync();

  expect(screen.brightness).toBe(USER_BRIGHTNESS);
});

test('Android: returns the brightness to the system', async () => {
  setOperatingSystem('android');
  const { display } = createFixture();
  await display.setBrightness(0);

  await display.setBrightness(null);

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('applies a brightness that was set in the background when the app returns', async () => {
  const { display, screen, setAppState } = createFixture();
  setAppState('background');
  await display.setBrightness(0.1);
  const backgroundBrightness = screen.brightness;

  setAppState('active');
  await jest.runAllTimersAsync();

  expect([backgroundBrightness, screen.brightness]).toEqual([USER_BRIGHTNESS, 0.1]);
});

test('activates keep-awake again when the app returns, since its window may be new', async () => {
  const { display, setAppState } = createFixture();
  await display.setKeepAwake(true);
  setAppState('background');
  await jest.runAllTimersAsync();

  setAppState('active');
  await jest.runAllTimersAsync();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

test('deactivates keep-awake', async () => {
  const { display } = createFixture();

  await display.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});
