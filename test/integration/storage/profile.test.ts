import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createAppServices } from '../../../src/core/app/createAppServices';
import { createLocalPremiumStore } from '../../../src/core/profile/createLocalPremiumStore';
import { advanceTime, recordNotices, setForeground } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

describe('ProfileService', () => {
  test('keeps the profile through a restart', async () => {
    const device = await testbed.startParent();
    device.app.profile.setName('Kitchen');
    device.app.profile.setLanguage('ja');
    const profileBefore = { ...device.app.profile.state };

    await device.restart();

    expect(device.app.profile.state).toMatchObject({ ...profileBefore, name: 'Kitchen', language: 'ja' });
  });

  test('replaces a default name when the role changes', async () => {
    const { profile } = (await testbed.startParent()).app;

    profile.setRole('baby', 'Nursery 3F0C');

    expect(profile.state.name).toBe('Nursery 3F0C');
  });

  test("keeps the user's name when the role changes", async () => {
    const { profile } = (await testbed.startParent()).app;
    profile.setName('Old phone');

    profile.setRole('baby', 'Nursery 3F0C');

    expect(profile.state.name).toBe('Old phone');
  });

  test('changes nothing when the write fails', async () => {
    const { app, platform } = await testbed.startParent();
    platform.database.remainingWriteCount = 0;

    expect(app.profile.setRole('baby', 'Nursery 3F0C')).toBe(false);
    expect(app.profile.state).toMatchObject({ role: 'parent', name: 'Bedroom phone' });
  });
});

describe('PlanService', () => {
  test.each([false, true])('reads isPremium %s from the store at start-up', async (isPremium) => {
    const { app } = await testbed.startParent({ isPremium });

    expect(app.profile.state).toMatchObject({ premium: isPremium, premiumCheckedAt: Date.now() });
  });

  test.each([
    { action: 'buy', store: {}, expected: 'owned' },
    { action: 'buy', store: { isPurchaseRefused: true }, expected: 'notOwned' },
    { action: 'buy', store: { isReachable: false }, expected: 'failed' },
    { action: 'restore', store: { isOwned: true }, expected: 'owned' },
    { action: 'restore', store: {}, expected: 'notOwned' },
  ] as const)('$action with the store $store ends as $expected', async ({ action, store, expected }) => {
    const { app, platform } = await testbed.startParent();
    Object.assign(platform.premiumStore, store);

    expect(await app.plan.purchase(action)).toBe(expected);
    expect(app.profile.state.premium).toBe(expected === 'owned');
  });

  test('shows a purchase as pending until the store answers', async () => {
    const { plan } = (await testbed.startParent()).app;

    const purchase = plan.purchase('buy');
    expect(plan.state.pendingAction).toBe('buy');

    await purchase;
    expect(plan.state.pendingAction).toBeNull();
  });

  test('uses the cached status when the store is unreachable', async () => {
    const device = await testbed.startParent({ isPremium: true });
    device.platform.premiumStore.isReachable = false;

    await device.restart();

    expect(device.app.profile.state.premium).toBe(true);
  });

  test('raises a notice when a store call fails', async () => {
    const device = await testbed.startParent();
    const notices = recordNotices(device);
    device.platform.premiumStore.isReachable = false;

    await device.app.plan.purchase('restore');

    expect(notices).toEqual([{ type: 'storeUnavailable' }]);
  });

  test('notices the end of Premium on return to the foreground', async () => {
    const device = await testbed.startParent({ isPremium: true });
    await setForeground(device, false);
    device.platform.premiumStore.isOwned = false;

    await setForeground(device, true);

    expect(device.app.profile.state.premium).toBe(false);
  });

  test('keeps a purchase that follows a slow status check', async () => {
    const { app, platform } = await testbed.startParent();
    jest
      .spyOn(platform.premiumStore, 'isPremium')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve(false), 1_000)));

    void app.plan.refreshStatus();
    void app.plan.purchase('buy');
    await advanceTime(1_000);

    expect(app.profile.state.premium).toBe(true);
  });
});

describe('the local PremiumStore', () => {
  function startApp(platform: FakePlatform) {
    return createAppServices(Object.assign(platform, { createPremiumStore: createLocalPremiumStore }));
  }

  test('owns nothing on a new device', async () => {
    const { plan } = await startApp(createFakePlatform(testbed.network));

    expect(await plan.refreshStatus()).toBe('notOwned');
  });

  test.each(['buy', 'restore'] as const)('keeps Premium through a restart after %s', async (action) => {
    const platform = createFakePlatform(testbed.network);
    await (await startApp(platform)).plan.purchase(action);

    const { plan } = await startApp(platform.relaunch());

    expect(await plan.refreshStatus()).toBe('owned');
  });
});
