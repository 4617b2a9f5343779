import { render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, View } from 'react-native';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../../../dev/fakes/createFakePlatform';
import { createPermissionStatuses } from '../../../dev/fakes/system/FakePermissions';
import { setUpTestbed, type Testbed } from '../Testbed';
import type { TestDevice } from '../TestDevice';
import { advanceScreens } from './advanceScreens';
import { RenderedDevice } from './RenderedDevice';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/**
 * Renders whole apps side by side in one tree, because Testing Library sends events only to its latest tree.
 * The toast library is global, so every toast appears on the device that was rendered last.
 */
export class ScreenTestbed {
  private devices: RenderedDevice[] = [];
  private launchCount = 0;

  /** `headless` starts devices without screens on the same network. */
  constructor(readonly headless: Testbed) {}

  /** Launches a fresh install. Only the system prompts in `options.permissions` have been answered. */
  installApp(options: FakePlatformOptions = {}) {
    const permissions = {
      ...createPermissionStatuses('undetermined'),
      // Android has no prompt for the local network.
      localNetwork: options.operatingSystem === 'ios' ? 'undetermined' : 'granted',
      ...options.permissions,
    } as const;
    return this.launchApp(createFakePlatform(this.headless.network, { ...options, permissions }));
  }

  /** Kills `device`, and launches the whole app on what it has stored. */
  relaunchApp(device: TestDevice | RenderedDevice) {
    device.kill();
    this.devices = this.devices.filter((renderedDevice) => renderedDevice !== device);
    return this.launchApp(device.platform.relaunch());
  }

  reset() {
    for (const device of this.devices.splice(0)) device.kill();
  }

  private async launchApp(platform: FakePlatform) {
    this.launchCount += 1;
    const device = new RenderedDevice(platform, `device-${this.launchCount}`);
    this.devices.push(device);
    screen.rerender(<DeviceList devices={this.devices} />);
    await advanceScreens();
    return device;
  }
}

function DeviceList({ devices }: { devices: RenderedDevice[] }) {
  return (
    <View>
      {devices.map(({ app, testID }) => (
        <View key={testID} testID={testID}>
          <app.RootComponent />
        </View>
      ))}
    </View>
  );
}

/** Gives each test of the calling file a phone-sized window, and fails it on any console error or warning. */
export function setUpScreenTestbed() {
  const testbed = new ScreenTestbed(setUpTestbed());
  const consoleMessages: string[] = [];
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  beforeEach(() => {
    for (const level of ['error', 'warn'] as const) {
      jest.spyOn(console, level).mockImplementation((...values: unknown[]) => {
        consoleMessages.push(format(...values));
      });
    }
    render(<DeviceList devices={[]} />);
  });
  afterEach(() => {
    testbed.reset();
    jest.restoreAllMocks();
    expect(consoleMessages.splice(0)).toEqual([]);
  });
  return testbed;
}
