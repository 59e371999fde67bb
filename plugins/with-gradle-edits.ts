import {
  withAppBuildGradle,
  withPlugins,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * The ML Kit Prompt API needs a newer Kotlin compiler than React Native selects.
 * expo-build-properties sets `android.kotlinVersion`, but does not apply it to the compiler.
 */
const withKotlinCompilerVersion: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (modConfig) => {
    replaceText(
      modConfig.modResults,
      "kotlin-gradle-plugin')",
      "kotlin-gradle-plugin:' + findProperty('android.kotlinVersion'))",
    );
    return modConfig;
  });

/** The template's default rules turn off optimization, and with it the log removal in app.json. */
const withR8Optimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    replaceText(modConfig.modResults, 'proguard-android.txt', 'proguard-android-optimize.txt');
    return modConfig;
  });

function replaceText(
  script: { path: string; contents: string },
  searchText: string,
  replacement: string,
): void {
  script.contents = script.contents.replace(searchText, replacement);
  if (!script.contents.includes(replacement)) {
    throw new Error(`${script.path} does not contain searchText ${searchText}`);
  }
}

const withGradleEdits: ConfigPlugin = (config) =>
  withPlugins(config, [withKotlinCompilerVersion, withR8Optimization]);

export default withGradleEdits;
