import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runInTemporaryDirectory } from '@/scripts/support/run-in-temporary-directory';

import { runCommand } from './run-command';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/(dev|scripts|test)\//;

interface PlatformExport {
  bundle: string;
  assets: { ext: string }[];
}

/** Compiles the production entry to Hermes bytecode for both platforms. */
export function checkBundles(): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const outputArguments = ['--source-maps', '--output-dir', directory];
    await runCommand(['expo', 'export', ...platformArguments, ...outputArguments]);

    const { fileMetadata } = JSON.parse(readFileSync(`${directory}/metadata.json`, 'utf8'));
    for (const platform of PLATFORMS) checkBundle(directory, platform, fileMetadata[platform]);
  });
}

function checkBundle(
  directory: string,
  platform: string,
  { bundle, assets }: PlatformExport,
): void {
  const bundlePath = path.join(directory, bundle);
  assert.equal(path.extname(bundlePath), '.hbc');
  const hasLexicon = assets.some((asset) => asset.ext === 'db');
  assert.ok(hasLexicon, `The ${platform} export has no lexicon asset`);

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // This also confirms the form of the paths that TOOLING_SOURCE_PATTERN is matched against.
  const servicesSource = '/platform/create-phone-services.ts';
  assert.ok(sources.includes(servicesSource), `The ${platform} bundle lacks ${servicesSource}`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  assert.deepEqual(toolingSources, []);

  const megabytes = (statSync(bundlePath).size / 1_000_000).toFixed(1);
  console.log(`  ${platform}: ${sources.length} sources, ${megabytes} MB of bytecode`);
}
