import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import { ACCOUNT_SCENARIOS } from './screenshots/account-scenarios';
import { CHAT_SCENARIOS } from './screenshots/chat-scenarios';
import { LIBRARY_SCENARIOS } from './screenshots/library-scenarios';
import type { Scenario } from './screenshots/scenario';
import { simulateFontScale } from './screenshots/simulate-font-scale';
import { AppDriver } from './support/app-driver';
import { startDevServer } from './support/dev-server';
import { findChromium } from './support/find-chromium';
import { runScript, UsageError } from './support/run-script';

const USAGE = 'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--only VARIANT/SCENARIO_PATTERN]';

// The first load includes Metro's cold build.
const STEP_TIMEOUT_MS = 600_000;
const ANIMATION_SETTLE_MS = 700;

const SCENARIOS = { ...LIBRARY_SCENARIOS, ...CHAT_SCENARIOS, ...ACCOUNT_SCENARIOS };

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { colorScheme: 'light', fontScale: 1, ...REGULAR_PHONE },
  dark: { colorScheme: 'dark', fontScale: 1, ...REGULAR_PHONE },
  small: { colorScheme: 'light', fontScale: 1, ...SMALL_PHONE },
  'large-text': { colorScheme: 'light', fontScale: 2, ...REGULAR_PHONE },
} as const;

const HIDE_DEV_TAB_STYLE = '[aria-label="Dev panel"] { opacity: 0 }';

interface ScenarioRun {
  baseURL: string;
  variant: (typeof VARIANTS)[keyof typeof VARIANTS];
  outputDirectory: string;
}

async function runScenario(
  browser: Browser,
  scenario: Scenario,
  { baseURL, variant, outputDirectory }: ScenarioRun,
): Promise<void> {
  const { insets, fontScale, ...pageOptions } = variant;
  const page = await browser.newPage({ ...pageOptions, baseURL, deviceScaleFactor: 2 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (fontScale > 1) simulateFontScale(page, fontScale);
  page.setDefaultTimeout(Number(process.env.STEP_TIMEOUT_MS ?? STEP_TIMEOUT_MS));
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) console.error(message.text());
  });

  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.png`),
      style: HIDE_DEV_TAB_STYLE,
    });
  }

  try {
    await scenario(new AppDriver(page), captureScreen);
  } catch (error) {
    await captureScreen('failure');
    throw error;
  } finally {
    await page.close();
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string', default: '' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new UsageError(USAGE);

  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await startDevServer();
  try {
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
        const runName = `${variantName}/${scenarioName}`;
        if (!new RegExp(values.only).test(runName)) continue;
        console.log(runName);
        const outputDirectory = path.join(positionals[0], variantName);
        await runScenario(browser, scenario, { baseURL: server.url, variant, outputDirectory });
      }
    }
  } finally {
    server.stopServer();
    await browser.close();
  }
});
