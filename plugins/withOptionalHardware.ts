import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FEATURE_NAMES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/**
 * The CAMERA and RECORD_AUDIO permissions imply that these features are required,
 * which would hide the app in Google Play from a tablet that has only a front camera.
 */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = FEATURE_NAMES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });

export default withOptionalHardware;
