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
