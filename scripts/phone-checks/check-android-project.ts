import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { listAndroidLibraryDirectories } from './linked-modules';
import {
  assertFileContains,
  listFilesBySuffix,
  listMatches,
  readCompactText,
} from './source-files';

/** docs/privacy.md gives the reason for each. */
const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const SHORTCUT_ACTIONS = ['ask', 'import', 'library', 'search', 'summarize'];

export async function checkAndroidProject(directory: string): Promise<void> {
  const sourceDirectory = `${directory}/app/src`;
  assert.deepEqual(await listReleasePermissions(sourceDirectory), RELEASE_PERMISSIONS);
  assertFileContains(`${sourceDirectory}/main/AndroidManifest.xml`, [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:resource="@xml/shortcuts"',
    '<data android:scheme="ibid"/>',
    '"android.intent.action.SEND"',
    '"android.intent.action.SEND_MULTIPLE"',
  ]);
  assertFileContains(`${sourceDirectory}/main/res/xml/data_extraction_rules.xml`, [
    '<cloud-backup><exclude domain="root" path="." /><exclude domain="file" path="." />',
  ]);
  const [mainActivityPath] = listFilesBySuffix(sourceDirectory, 'MainActivity.kt');
  assertFileContains(mainActivityPath, ['clearReplayedIntent(intent, savedInstanceState)']);
  await checkShortcuts(`${sourceDirectory}/main/res/xml/shortcuts.xml`);

  assertFileContains(`${directory}/gradle.properties`, [
    'hermesEnabled=true',
    'android.minSdkVersion=28',
    'android.kotlinVersion=2.2.21',
    'android.enableMinifyInReleaseBuilds=true',
  ]);
  assertFileContains(`${directory}/build.gradle`, ["findProperty('android.kotlinVersion')"]);
  assertFileContains(`${directory}/app/proguard-rules.pro`, [
    '-assumenosideeffects class android.util.Log',
  ]);
  // The other default file has -dontoptimize, which would leave the Log calls in place.
  assertFileContains(`${directory}/app/build.gradle`, ['proguard-android-optimize.txt']);
}

async function checkShortcuts(shortcutsPath: string): Promise<void> {
  const text = readCompactText(shortcutsPath);
  await assert.doesNotReject(XML.parseXMLAsync(text));
  assert.doesNotMatch(text, /\{\{package\}\}/);
  assert.deepEqual(listMatches(text, /android:data="ibid:\/\/(\w+)"/g), SHORTCUT_ACTIONS);
}

/** Merges the manifests as Gradle does, except for those inside Maven artifacts. */
async function listReleasePermissions(sourceDirectory: string): Promise<string[]> {
  const libraryDirectories = await listAndroidLibraryDirectories();
  const manifestPathsByPriority = [
    ...libraryDirectories.map((directory) => `${directory}/src/main/AndroidManifest.xml`),
    `${sourceDirectory}/main/AndroidManifest.xml`,
    `${sourceDirectory}/release/AndroidManifest.xml`,
  ];
  const permissions = new Set<string>();
  for (const path of manifestPathsByPriority.filter(existsSync)) {
    const document = (await XML.readXMLAsync({ path })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of document.manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
