import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const SOUND_FILE_NAMES = ['alarm.wav', 'chime.wav'];

/** Adds the sounds to the main bundle, where notifications and the audio module look them up by name. */
const withIosSounds: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const fileName of SOUND_FILE_NAMES) {
      const filepath = path.join(groupName, fileName);
      copyFileSync(
        path.join(projectRoot, 'assets/sounds', fileName),
        path.join(platformProjectRoot, filepath),
      );
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        isBuildFile: true,
        // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- The xcode package has no types.
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });

export default withIosSounds;
