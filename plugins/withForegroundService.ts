import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Declares the service types of both roles: camera and microphone for Baby, mediaPlayback for Parent. */
const withForegroundService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    application.service = [
      ...otherServices,
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'camera|microphone|mediaPlayback',
        },
      },
    ];
    return modConfig;
  });

export default withForegroundService;
