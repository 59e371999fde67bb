import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Names the app's iCloud Drive directory after the app; react-native-cloud-storage uses the slug.
 * Mods run in reverse order, so app.json lists this plugin before that library's.
 */
const withIcloudDirectoryName: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    for (const container of Object.values(modConfig.modResults.NSUbiquitousContainers ?? {})) {
      container.NSUbiquitousContainerName = config.name;
    }
    return modConfig;
  });

export default withIcloudDirectoryName;
