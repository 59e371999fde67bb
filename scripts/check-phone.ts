import { parseArgs } from 'node:util';

import { checkHermesParity } from './hermes/check-hermes-parity';
import { checkAutolinking } from './phone-checks/check-autolinking';
import { checkBundles } from './phone-checks/check-bundles';
import { checkNativeSyntax } from './phone-checks/check-native-syntax';
import { checkPrebuild } from './phone-checks/check-prebuild';
import { runScript, UsageError } from './support/run-script';

/** The fastest check is first. */
const CHECKS = new Map([
  ['syntax', checkNativeSyntax],
  ['autolinking', checkAutolinking],
  ['prebuild', checkPrebuild],
  ['hermes', checkHermesParity],
  ['bundles', checkBundles],
]);

runScript(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const allNames = [...CHECKS.keys()];
  for (const name of positionals.length > 0 ? positionals : allNames) {
    const runCheck = CHECKS.get(name);
    if (!runCheck) throw new UsageError(`Check "${name}" is not one of: ${allNames.join(', ')}`);
    console.log(`Checking ${name}`);
    await runCheck();
  }
  console.log('No check failed.');
});
