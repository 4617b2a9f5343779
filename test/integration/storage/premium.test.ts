import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createAppServices } from '../../../src/core/app/createAppServices';
import { createLocalPremiumStore } from '../../../src/core/profile/createLocalPremiumStore';
import { advanceTime, recordNotices, setForeground } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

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

  test('detects the end of Premium on return to the foreground', async () => {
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
