import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/i18n/languages';
import { colors } from '../../src/ui/theme/colors';
import { setUpPrebuild } from './setUpPrebuild';
import { SYSTEM_STRINGS } from './systemStrings';

const resourceDirectory = path.join(setUpPrebuild('android'), 'app/src/main/res');

function readResource(relativePath: string) {
  return readFileSync(path.join(resourceDirectory, relativePath), 'utf8');
}

describe.each([
  ['@raw/alarm', 'raw/alarm.wav'],
  ['@raw/chime', 'raw/chime.wav'],
  ['@drawable/notification_icon', 'drawable-xxhdpi/notification_icon.png'],
])('%s', (resourceName, relativePath) => {
  test('is in the project', () => {
    expect(readdirSync(resourceDirectory, { recursive: true })).toContain(relativePath);
  });

  test('is exempt from resource shrinking', () => {
    expect(readResource('raw/baby_monitor_keep.xml')).toContain(resourceName);
  });
});

test.each(LANGUAGES)('the app name is localized in %s', (language) => {
  const expectedName = SYSTEM_STRINGS[language].android.app_name;

  const stringResources = readResource(`values-b+${language.replace('-', '+')}/strings.xml`);

  expect(stringResources).toContain(`<string name="app_name">"${expectedName}"</string>`);
});

test.each(['background', 'foreground', 'monochrome'])('the adaptive icon has a %s layer', (layerName) => {
  expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(`@mipmap/ic_launcher_${layerName}`);
});

test.each(['splashscreen_background', 'activityBackground'])('%s is the theme background', (colorName) => {
  expect(readResource('values/colors.xml')).toContain(
    `<color name="${colorName}">${colors.background}</color>`,
  );
});

test('the interface style is always dark', () => {
  expect(readResource('values/strings.xml')).toMatch(/"expo_system_ui_user_interface_style"[^>]*>dark</);
});

test.each(['database', 'sharedpref'])('a device transfer excludes the %s domain', (domain) => {
  const [, transferRules] = readResource('xml/data_extraction_rules.xml').split('<device-transfer>');

  expect(transferRules).toContain(`<exclude domain="${domain}" path="." />`);
});
