import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { z } from 'zod';
import { SERVICE_TYPE } from '../../src/core/platform/Discovery';
import { LANGUAGES } from '../../src/i18n/languages';
import { PROJECT_DIRECTORY } from './expoCli';
import { setUpPrebuild } from './setUpPrebuild';
import { SYSTEM_STRINGS } from './systemStrings';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
];

const iosDirectory = setUpPrebuild('ios');

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(iosDirectory, relativePath), 'utf8');
}

function readPlist(fileName: string) {
  return z.record(z.string(), z.unknown()).parse(plist.parse(readProjectFile(`BabyMonitor/${fileName}`)));
}

describe('Info.plist', () => {
  test('describes exactly the permissions in use', () => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('declares the service type that discovery uses', () => {
    expect(readPlist('Info.plist').NSBonjourServices).toEqual([
      `_${SERVICE_TYPE.name}._${SERVICE_TYPE.protocol}`,
    ]);
  });

  test('declares audio as the only background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('declares every language', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('adopts the scene life cycle', () => {
    expect(readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('selects the dark interface style', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Dark');
  });

  test('allows both orientations', () => {
    expect(readPlist('Info.plist').UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining(['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationLandscapeLeft']),
    );
  });
});

describe.each(LANGUAGES)('the %s localization', (language) => {
  const strings = SYSTEM_STRINGS[language];

  test('covers the app name and each permission', () => {
    expect(Object.keys(strings.ios)).toEqual(['CFBundleDisplayName', ...USAGE_DESCRIPTION_KEYS]);
  });

  test('holds no character that prebuild would leave unescaped', () => {
    expect(Object.values(strings.ios).join('')).not.toMatch(/["\\]/);
  });

  test('is written to InfoPlist.strings', () => {
    const lines = readProjectFile(`BabyMonitor/Supporting/${language}.lproj/InfoPlist.strings`).split('\n');

    expect(lines).toEqual(Object.entries(strings.ios).map(([key, text]) => `${key} = "${text}";`));
  });
});

describe.each(['alarm.wav', 'chime.wav'])('%s', (fileName) => {
  test('is copied to the project', () => {
    const expectedBytes = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/sounds', fileName));

    expect(readFileSync(path.join(iosDirectory, 'BabyMonitor', fileName)).equals(expectedBytes)).toBe(true);
  });

  test('is a resource of the main bundle', () => {
    expect(readProjectFile('BabyMonitor.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Resources */,`,
    );
  });
});

test('Time Sensitive notifications are the only entitlement', () => {
  expect(readPlist('BabyMonitor.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('a release build writes a source map, as the bundle whose size is checked does', () => {
  expect(readProjectFile('BabyMonitor.xcodeproj/project.pbxproj')).toContain(
    'SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";',
  );
});

test('the app targets iPhone and iPad', () => {
  expect(readProjectFile('BabyMonitor.xcodeproj/project.pbxproj')).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});
