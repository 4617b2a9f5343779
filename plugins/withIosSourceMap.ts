import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** With a source map, Hermes leaves its debug information out of the app's bundle. Android does that by default. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    // eslint-disable-next-line @typescript-eslint/no-unsafe-call, @typescript-eslint/no-unsafe-member-access -- The xcode package has no types.
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });

export default withIosSourceMap;
