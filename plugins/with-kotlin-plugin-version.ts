import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const UNVERSIONED_CLASSPATH = "classpath('org.jetbrains.kotlin:kotlin-gradle-plugin')";
const VERSIONED_CLASSPATH =
  "classpath('org.jetbrains.kotlin:kotlin-gradle-plugin:' + findProperty('android.kotlinVersion'))";

/**
 * The ML Kit Prompt API needs a newer Kotlin compiler than React Native selects.
 * expo-build-properties sets `android.kotlinVersion`, but does not apply it to the compiler.
 */
const withKotlinPluginVersion: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (modConfig) => {
    const buildScript = modConfig.modResults;
    buildScript.contents = buildScript.contents.replace(UNVERSIONED_CLASSPATH, VERSIONED_CLASSPATH);
    if (!buildScript.contents.includes(VERSIONED_CLASSPATH)) {
      throw new Error(`android/build.gradle does not contain ${UNVERSIONED_CLASSPATH}`);
    }
    return modConfig;
  });

export default withKotlinPluginVersion;
