import { createPermissionStatuses } from '../../../dev/fakes/system/FakePermissions';
import { advanceTime, createLiveDevices, returnFromSystemSettings } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

describe('permissions', () => {
  test.each(['camera', 'microphone', 'localNetwork'])(
    'the Baby role opens nothing without %s',
    async (name) => {
      const { app, platform } = await testbed.startBaby({ permissions: { [name]: 'denied' } });

      expect(app.roles.state.phase).toEqual({ name: 'permissions', role: 'baby' });
      expect(platform.countResources()).toMatchObject({ captureSources: 0, listeners: 0, publications: 0 });
      expect(platform.foregroundService.isRunning).toBe(false);
    },
  );

  test.each([
    ['baby', ['camera', 'microphone', 'localNetwork']],
    ['parent', ['localNetwork']],
  ] as const)('the %s role starts after the prompts for %j', async (role, expectedPrompts) => {
    const permissions = createPermissionStatuses('undetermined');
    const { app, platform } = await testbed[role === 'baby' ? 'startBaby' : 'startParent']({ permissions });

    await app.permissions.requestRequiredPermissions(role);
    await advanceTime(0);

    expect(platform.permissions.shownPrompts).toEqual(expectedPrompts);
    expect(app.roles.state.phase.name).toBe(role);
  });

  test('a permission that was granted in the system settings starts the role', async () => {
    const device = await testbed.startBaby({ permissions: { camera: 'denied' } });

    device.platform.permissions.statuses.camera = 'granted';
    await returnFromSystemSettings(device);

    expect(device.app.roles.state.phase.name).toBe('baby');
  });

  test('a refused local network is requested again on return, where iOS cannot report it', async () => {
    const device = await testbed.startParent({
      operatingSystem: 'ios',
      permissions: { localNetwork: 'denied' },
    });
    await device.app.permissions.request('localNetwork');

    device.platform.permissions.statuses.localNetwork = 'undetermined';
    await returnFromSystemSettings(device);

    expect(device.app.roles.state.phase.name).toBe('parent');
  });

  test('a false refusal of the local network does not stop monitoring', async () => {
    const { parentDevice } = await createLiveDevices(testbed, { parent: { operatingSystem: 'ios' } });

    parentDevice.platform.permissions.statuses.localNetwork = 'denied';
    await returnFromSystemSettings(parentDevice);

    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(true);
  });
});
