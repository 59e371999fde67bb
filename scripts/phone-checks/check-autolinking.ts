import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listLinkedModules, type LinkedModule } from './linked-modules';
import { PROJECT_DIRECTORY } from './run-command';
import { assertFileContains, listFilesBySuffix, listMatches } from './source-files';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

// Autolinking finds this class by its file name and imports, not through expo-module.config.json.
const SHARE_PACKAGE_CLASS = 'app.ibid.shareintent.ShareIntentPackage';

const NATIVE_FUNCTION_PATTERN = /Function\("(\w+)"\)/g;
const DECLARED_FUNCTION_PATTERN = /^ {2}(\w+)\(/gm;
const MODULE_NAME_PATTERN = /requireNativeModule<\w+>\('(\w+)'\)/g;

/** Checks that each local module is linked, and defines the functions that its wrapper declares. */
export async function checkAutolinking(): Promise<void> {
  const linkedModules = [
    ...(await listLinkedModules('apple')),
    ...(await listLinkedModules('android')),
  ];
  for (const entry of readdirSync(MODULES_DIRECTORY, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const directory = path.join(MODULES_DIRECTORY, entry.name);
    const classPaths = linkedModules
      .filter(({ packageName }) => packageName === entry.name)
      .flatMap((linkedModule) => listClassPaths(directory, linkedModule));
    const sourcePaths = ['Module.swift', 'Module.kt'].flatMap((suffix) =>
      listFilesBySuffix(directory, suffix),
    );
    assert.deepEqual(classPaths, sourcePaths);
    checkWrapper(path.join(directory, 'index.ts'), classPaths);
  }

  const packageClasses = linkedModules
    .flatMap((linkedModule) => linkedModule.projects ?? [])
    .flatMap((project) => project.packages);
  assert.ok(packageClasses.includes(SHARE_PACKAGE_CLASS), `${SHARE_PACKAGE_CLASS} is not linked`);
}

function listClassPaths(
  directory: string,
  { modules = [], projects = [] }: LinkedModule,
): string[] {
  const swiftPaths = modules.map((swiftModule) => `ios/${swiftModule.class}.swift`);
  const kotlinPaths = projects
    .flatMap((project) => project.modules)
    .map(({ classifier }) => `android/src/main/java/${classifier.replaceAll('.', '/')}.kt`);
  return [...swiftPaths, ...kotlinPaths].map((relativePath) => path.join(directory, relativePath));
}

function checkWrapper(wrapperPath: string, classPaths: string[]): void {
  const wrapperSource = readFileSync(wrapperPath, 'utf8');
  const [moduleName] = listMatches(wrapperSource, MODULE_NAME_PATTERN);
  for (const classPath of classPaths) {
    assertFileContains(classPath, [`class ${path.parse(classPath).name}`, `Name("${moduleName}")`]);
  }
  const nativeSource = classPaths.map((classPath) => readFileSync(classPath, 'utf8')).join('\n');
  assert.deepEqual(
    listMatches(nativeSource, NATIVE_FUNCTION_PATTERN),
    listMatches(wrapperSource, DECLARED_FUNCTION_PATTERN),
  );
}
