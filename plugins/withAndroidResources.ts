import { cp } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Copies assets/android to `res`, and assets/sounds to `res/raw`. */
const withAndroidResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const rawDirectory = path.join(resourceDirectory, 'raw');
      await cp(path.join(projectRoot, 'assets/android'), resourceDirectory, { recursive: true });
      await cp(path.join(projectRoot, 'assets/sounds'), rawDirectory, { recursive: true });
      return modConfig;
    },
  ]);

export default withAndroidResources;
