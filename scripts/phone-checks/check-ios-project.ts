import assert from 'node:assert/strict';

import { assertFileContains, listMatches, readCompactText } from './source-files';

// expo-dev-client adds the local network text, and a build phase that removes it from a release.
const USAGE_DESCRIPTION_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const ACCESSED_API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

export function checkIosProject(directory: string): void {
  checkInfoPlist(`${directory}/Ibid/Info.plist`);
  assertFileContains(`${directory}/Ibid/PrivacyInfo.xcprivacy`, [
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
    ...ACCESSED_API_CATEGORIES.map((category) => `NSPrivacyAccessedAPICategory${category}`),
  ]);
  assertFileContains(`${directory}/Ibid/Ibid.entitlements`, [
    '<key>com.apple.developer.icloud-services</key><array><string>CloudDocuments</string></array>',
  ]);
  // app-intents/AppLink.swift reaches JavaScript through this call.
  assertFileContains(`${directory}/Ibid/AppDelegate.swift`, [
    'RCTLinkingManager.application(app, open: url',
  ]);
  assertFileContains(`${directory}/Podfile.properties.json`, [
    '"expo.jsEngine": "hermes"',
    '"ios.deploymentTarget": "26.0"',
  ]);
  assertFileContains(`${directory}/Ibid.xcodeproj/project.pbxproj`, [
    'IPHONEOS_DEPLOYMENT_TARGET = 26.0',
    'path = ../app-intents',
    'Strip Local Network Keys for Release',
  ]);
}

/** The entitlement and the key that enables its use must be present or absent together. */
export function checkCloudEntitlement(
  directory: string,
  { isExpected }: { isExpected: boolean },
): void {
  const entitlements = readCompactText(`${directory}/Ibid/Ibid.entitlements`);
  const infoPlist = readCompactText(`${directory}/Ibid/Info.plist`);
  assert.deepEqual(
    {
      hasEntitlement: entitlements.includes('developer.private-cloud-compute</key><true/>'),
      hasInfoPlistKey: infoPlist.includes('<key>IbidPrivateCloudCompute</key><true/>'),
    },
    { hasEntitlement: isExpected, hasInfoPlistKey: isExpected },
  );
}

function checkInfoPlist(filePath: string): void {
  assertFileContains(filePath, [
    '<key>CFBundleURLSchemes</key><array><string>ibid</string>',
    '<key>CFBundleDocumentTypes</key>',
    '<key>LSSupportsOpeningDocumentsInPlace</key><false/>',
    '<key>UIApplicationSceneManifest</key>',
  ]);
  const text = readCompactText(filePath);
  assert.deepEqual(listMatches(text, /<key>(\w+UsageDescription)</g), USAGE_DESCRIPTION_KEYS);
  // File sharing would show the database and the imported files in the Files app.
  assert.doesNotMatch(text, /UIFileSharingEnabled/);
}
