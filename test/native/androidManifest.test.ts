import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { z } from 'zod';
import { listAndroidLibraryDirectories } from './autolinking';
import { setUpPrebuild } from './setUpPrebuild';

const TELEMETRY_PACKAGE = 'com.google.android.datatransport.runtime';

const manifestPath = path.join(setUpPrebuild('android'), 'app/src/main/AndroidManifest.xml');

const permissionsSchema = z.object({
  'uses-permission': z.array(z.object({ $: z.record(z.string(), z.string()) })).default([]),
});

async function readApplication() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

async function readPermissions(filePath: string) {
  const { manifest } = await XML.readXMLAsync({ path: filePath });
  // The parser returns an empty element as a string.
  if (typeof manifest === 'string') return [];
  return permissionsSchema.parse(manifest)['uses-permission'].map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Applies the manifest merger's rule to the app and its npm libraries. Maven artifacts are not read. */
async function getMergedPermissionNames() {
  const libraryManifestPaths = (await listAndroidLibraryDirectories())
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
  const permissions = (
    await Promise.all([manifestPath, ...libraryManifestPaths].map(readPermissions))
  ).flat();
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  return [...new Set(permissions.map(({ name }) => name))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

test('the app and its libraries together request exactly the permissions in use', async () => {
  expect(await getMergedPermissionNames()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CAMERA',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the foreground service declares the types of both roles', async () => {
  const application = await readApplication();

  expect(application.service).toContainEqual({
    $: {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:exported': 'false',
      'android:foregroundServiceType': 'camera|microphone|mediaPlayback',
    },
  });
});

test.each([
  ['service', `${TELEMETRY_PACKAGE}.backends.TransportBackendDiscovery`],
  ['service', `${TELEMETRY_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`],
  ['receiver', `${TELEMETRY_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
  ['service', 'com.oney.WebRTCModule.MediaProjectionService'],
] as const)('the %s %s is removed', async (elementName, componentName) => {
  const application = await readApplication();

  expect(application[elementName]).toContainEqual({
    $: { 'android:name': componentName, 'tools:node': 'remove' },
  });
});

test('backup and device transfer are disabled', async () => {
  const application = await readApplication();

  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('the activity allows both orientations', async () => {
  const application = await readApplication();

  expect(application.activity).toMatchObject([{ $: { 'android:screenOrientation': 'unspecified' } }]);
});

test('a back camera is optional', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

  expect(manifest['uses-feature']).toContainEqual({
    $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
  });
});
