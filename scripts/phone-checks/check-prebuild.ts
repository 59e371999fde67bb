import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { runInTemporaryDirectory } from '@/scripts/support/run-in-temporary-directory';

import { checkAndroidProject } from './check-android-project';
import { checkCloudEntitlement, checkIosProject } from './check-ios-project';
import { PROJECT_DIRECTORY, runCommand } from './run-command';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app-intents', 'assets', 'modules', 'plugins'];
const PREBUILD_COMMAND = ['expo', 'prebuild', '--no-install'];

/** Generates both native projects from a copy, because prebuild writes into its project. */
export function checkPrebuild(): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), `${directory}/node_modules`);

    await generateProjects(directory, '0');
    await checkAndroidProject(`${directory}/android`);
    checkIosProject(`${directory}/ios`);
    checkCloudEntitlement(`${directory}/ios`, { isExpected: false });

    await generateProjects(directory, '1');
    checkCloudEntitlement(`${directory}/ios`, { isExpected: true });
  });
}

async function generateProjects(directory: string, cloudFlag: string): Promise<void> {
  const environment = { IBID_PRIVATE_CLOUD_COMPUTE: cloudFlag };
  await runCommand(PREBUILD_COMMAND, { directory, environment });
}
