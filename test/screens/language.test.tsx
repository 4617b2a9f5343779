import { openEmptyCameraList } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test('choosing a language in Settings translates the screen', async () => {
  const parent = await openEmptyCameraList(testbed);
  await parent.pressButtons('Settings', /^Language/);

  await parent.pressControl('radio', 'Deutsch');

  expect(parent.screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
});

test('the first launch uses the system language', async () => {
  const device = await testbed.installApp({ languageTags: ['ja-JP'] });

  expect(device.screen.getByText('この端末をどちらにしますか？')).toBeOnTheScreen();
});
