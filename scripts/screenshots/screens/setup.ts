import { readFileSync } from 'node:fs';
import { SPLASH_SCREEN } from '../../../app.config';
import { startDevice } from '../../../test/e2e/support/scenarios';
import { chooseRole, openCamera, pressButtons } from '../../../test/e2e/support/uiActions';
import { addCamera } from '../support/arrangements';
import { captureState, captureVariants, saveScreenshot } from '../support/capture';
import { acceptLoggedErrors, test } from '../support/fixtures';

const UNASKED_PERMISSIONS = {
  camera: 'undetermined',
  microphone: 'undetermined',
  localNetwork: 'undetermined',
  notifications: 'undetermined',
} as const;

// The system draws the splash screen, so this composes it from the same configuration.
test('splash screen', async ({ page }) => {
  const { image, imageWidth, backgroundColor } = SPLASH_SCREEN;
  const imageUrl = `data:image/png;base64,${readFileSync(image, 'base64')}`;
  const background = `${backgroundColor} url(${imageUrl}) center / ${imageWidth}px no-repeat fixed`;
  await page.setContent(`<body style="background: ${background}"></body>`);
  await saveScreenshot(page, 'startup-splash.png');
});

test('Role Choice', async ({ addDevice }) => {
  const device = await addDevice({ operatingSystem: 'ios', permissions: UNASKED_PERMISSIONS });
  await captureVariants(device, 'role-choice', 'What will this phone be?');
  await chooseRole(device, 'Baby Device');
  await captureState(device, 'permissions-baby', 'To see your baby');
  await pressButtons(device, 'Back', 'Parent Device');
  await captureVariants(device, 'permissions-parent', 'iOS asks for it even to play sound');
});

for (const [role, roleName] of [
  ['baby', 'Baby Device'],
  ['parent', 'Parent Device'],
] as const) {
  test(`Permissions Gate of the ${roleName}`, async ({ addDevice }) => {
    const device = await addDevice({ operatingSystem: 'ios', permissions: UNASKED_PERMISSIONS });
    await device.evaluate(() => {
      window.device.platform.permissions.promptAnswers.localNetwork = new Promise((resolve) =>
        window.addEventListener('deny', () => resolve('denied')),
      );
    });
    await pressButtons(device, roleName, 'Continue');
    await captureState(device, `permissions-${role}-waiting`, 'Waiting for your answer');
    await device.dispatchEvent('body', 'deny');
    await captureState(device, `permissions-${role}-denied`, 'Open Settings');
  });
}

test('storage errors', async ({ addDevice, consoleProblems }) => {
  const device = await addDevice();
  const schemaVersion = await device.evaluate(() => {
    const { database } = window.device.platform;
    const version = Number(database.execute('PRAGMA user_version')[0]?.user_version);
    database.execute(`PRAGMA user_version = ${version + 1}`);
    return version;
  });
  await device.reload();
  await captureState(device, 'startup-database-too-new', 'This app needs an update');

  await device.evaluate(async (version) => {
    const { database, secretStore } = window.device.platform;
    (await database.open()).execute(`PRAGMA user_version = ${version}`);
    secretStore.isReadable = false;
  }, schemaVersion);
  await pressButtons(device, 'Try again');
  await captureState(device, 'startup-keys-unreadable', 'Your pairing keys won’t open');

  await device.evaluate(() => window.device.platform.database.damageFile());
  await pressButtons(device, 'Try again');
  await captureState(device, 'startup-database-unreadable', 'Your saved setup won’t open');
  await pressButtons(device, 'Erase and start over');
  await captureState(device, 'startup-erase', 'Erase this phone’s setup?');
  acceptLoggedErrors(consoleProblems, 'startServices');
});

test('render error', async ({ addDevice, consoleProblems }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addCamera(addDevice, parent, 'Nursery');
  await openCamera(parent, 'Nursery');
  // The night clock calls this while it renders.
  await parent.evaluate(() => {
    window.device.platform.systemSettings.uses24HourClock = () => {
      throw new Error('injected render error');
    };
  });
  await pressButtons(parent, 'Night');
  await captureState(parent, 'render-error', 'Monitoring is still on');
  // Each automatic retry would log the error again.
  await parent.close();
  acceptLoggedErrors(consoleProblems, 'injected render error');
});
