import { runCommand } from './run-command';

type AutolinkingPlatform = 'apple' | 'android';

/** The part of `expo-modules-autolinking resolve` that the checks read. */
export interface LinkedModule {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[]; packages: string[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

export async function listLinkedModules(platform: AutolinkingPlatform): Promise<LinkedModule[]> {
  return (await queryAutolinking<{ modules: LinkedModule[] }>('resolve', platform)).modules;
}

/** Returns the Gradle project of every Expo module and React Native library. */
export async function listAndroidLibraryDirectories(): Promise<string[]> {
  const config = await queryAutolinking<ReactNativeConfig>('react-native-config', 'android');
  const projects = [
    ...Object.values(config.dependencies).map(({ platforms }) => platforms.android),
    ...(await listLinkedModules('android')).flatMap((linkedModule) => linkedModule.projects ?? []),
  ];
  return projects.map((project) => project.sourceDir);
}

async function queryAutolinking<Output>(
  subcommand: string,
  platform: AutolinkingPlatform,
): Promise<Output> {
  const command = ['expo-modules-autolinking', subcommand, '--json', '-p', platform];
  return JSON.parse(await runCommand(command));
}
