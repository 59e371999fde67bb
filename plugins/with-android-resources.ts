import fs from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_DIRECTORY = 'plugins/android-resources';
const SHORTCUTS_META_DATA_NAME = 'android.app.shortcuts';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

const withResourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const packageName = AndroidConfig.Package.getPackage(modConfig);
      if (!packageName) throw new Error('android.package is not set in app.json');

      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = path.join(platformProjectRoot, 'app/src');
      await fs.cp(path.join(projectRoot, RESOURCE_DIRECTORY), sourceDirectory, { recursive: true });

      // Android accepts only a literal in targetPackage and targetClass.
      const shortcutsPath = path.join(sourceDirectory, 'main/res/xml/shortcuts.xml');
      const template = await fs.readFile(shortcutsPath, 'utf8');
      await fs.writeFile(shortcutsPath, template.replaceAll('{{package}}', packageName));
      return modConfig;
    },
  ]);

const withManifestReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';

    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherEntries = (activity['meta-data'] ?? []).filter(
      (entry) => entry.$['android:name'] !== SHORTCUTS_META_DATA_NAME,
    );
    activity['meta-data'] = [
      ...otherEntries,
      { $: { 'android:name': SHORTCUTS_META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });

/** Adds the release manifest, the backup rules and the shortcuts in RESOURCE_DIRECTORY. */
const withAndroidResources: ConfigPlugin = (config) =>
  withPlugins(config, [withResourceFiles, withManifestReferences]);

export default withAndroidResources;
