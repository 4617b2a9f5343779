import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

interface ManifestElement {
  $: { 'android:name': string };
}

// expo-camera links ML Kit, which uploads usage metrics through this package.
const TELEMETRY_PACKAGE = 'com.google.android.datatransport.runtime';

const REMOVED_SERVICES = [
  `${TELEMETRY_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TELEMETRY_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  // The app never captures the screen.
  'com.oney.WebRTCModule.MediaProjectionService',
];
const REMOVED_RECEIVERS = [
  `${TELEMETRY_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];
// This entry makes Google Play download a scanner module. The app uses the bundled scanner.
const REMOVED_METADATA = ['com.google.mlkit.vision.DEPENDENCIES'];

/** Returns `elements` with one marker for each of `names`. The manifest merger drops a marked element. */
function addRemovalMarkers(names: string[], elements: ManifestElement[] = []): ManifestElement[] {
  return [
    ...elements.filter(({ $ }) => !names.includes($['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** Removes the telemetry and screen capture components that libraries merge into the manifest. */
const withoutLibraryComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(REMOVED_SERVICES, application.service);
    application.receiver = addRemovalMarkers(REMOVED_RECEIVERS, application.receiver);
    application['meta-data'] = addRemovalMarkers(REMOVED_METADATA, application['meta-data']);
    return modConfig;
  });

export default withoutLibraryComponents;
