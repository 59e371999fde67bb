import {
  withAppBuildGradle,
  withMainActivity,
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

/** Keeps a restored activity from repeating the link or share that first launched it. */
const withReplayedIntentCleared: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    replaceText(
      modConfig.modResults,
      'onCreate(savedInstanceState: Bundle?) {',
      'onCreate(savedInstanceState: Bundle?) {\n' +
        '    app.ibid.shareintent.clearReplayedIntent(intent, savedInstanceState)',
    );
    return modConfig;
  });

/** Idempotent, because prebuild can run over a project that it generated earlier. */
function replaceText(
  file: { path: string; contents: string },
  searchText: string,
  replacement: string,
): void {
  if (file.contents.includes(replacement)) return;
  if (!file.contents.includes(searchText)) {
    throw new Error(`${file.path} does not contain searchText ${searchText}`);
  }
  file.contents = file.contents.replace(searchText, replacement);
}

const withAndroidTemplateEdits: ConfigPlugin = (config) =>
  withPlugins(config, [withKotlinCompilerVersion, withR8Optimization, withReplayedIntentCleared]);

export default withAndroidTemplateEdits;
