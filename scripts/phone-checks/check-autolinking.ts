import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './run-command';
import { assertFileContains, listFilesBySuffix, listMatches } from './source-files';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

const NATIVE_FUNCTION_PATTERN = /Function\("(\w+)"\)/g;
const DECLARED_FUNCTION_PATTERN = /^ {2}(\w+)\(/gm;
const MODULE_NAME_PATTERN = /requireNativeModule<\w+>\('(\w+)'\)/g;

/** The part of `expo-modules-autolinking resolve` that the checks read. */
interface LinkedModule {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

export async function listLinkedModules(platform: 'apple' | 'android'): Promise<LinkedModule[]> {
  const output = await runCommand([
    'expo-modules-autolinking',
    'resolve',
    '--json',
    '-p',
    platform,
  ]);
  return JSON.parse(output).modules;
}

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
