import type { Locator, Page } from '@playwright/test';

import type { StandInOptions } from '@/dev/stand-ins/stand-in-options';

type AccessibleName = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type PickedFiles = Parameters<Locator['setInputFiles']>[0];

/** Operates the dev entry in a browser as a user would. Flows, screenshots and timings share it. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** `options` apply to the first load only, so that a reload keeps later changes. */
  async launchApp(options: Partial<StandInOptions> = {}): Promise<void> {
    await this.page.addInitScript(
      (json) => (localStorage['dev.standInOptions'] ??= json),
      JSON.stringify({ wordDelayMs: 0, ...options }),
    );
    // Fast Refresh must not reload the app in the middle of a run.
    await this.page.routeWebSocket(/\/hot/, () => {});
    await this.page.goto('/');
    await this.getControl('Dev panel').waitFor();
  }

  getControl(name: AccessibleName, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getText(text: AccessibleName): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(name: AccessibleName, role?: Role): Promise<void> {
    await this.getControl(name, role).first().click();
  }

  async chooseMenuItem(menuName: AccessibleName, itemName: string): Promise<void> {
    await this.pressControl(menuName);
    await this.pressControl(itemName, 'menuitem');
  }

  async passGate(): Promise<void> {
    await this.pressControl(/^(Get started|Continue)/);
  }

  /** From Libraries. Ends on the new library's Documents tab. */
  async createLibrary(name: string): Promise<void> {
    await this.pressControl('New library');
    await this.getControl('Name', 'textbox').fill(name);
    await this.pressControl('Create library');
    await this.getControl('Documents', 'tab').waitFor();
  }

  async pickFiles(files: PickedFiles): Promise<void> {
    const pendingChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(/^Import( files)?$/);
    await (await pendingChooser).setFiles(files);
  }

  async waitForIndex(): Promise<void> {
    await this.getControl(/^Index: (Ready|Needs attention)/, 'status').waitFor();
  }

  /** From a fresh install to the Documents tab of a library that has indexed `files`. */
  async launchWithFiles(
    libraryName: string,
    files: PickedFiles,
    options?: Partial<StandInOptions>,
  ): Promise<void> {
    await this.launchApp(options);
    await this.passGate();
    await this.createLibrary(libraryName);
    await this.importFiles(files);
  }

  /** Picks `files` and waits until all are indexed. */
  async importFiles(files: PickedFiles): Promise<void> {
    await this.pickFiles(files);
    await this.getControl('Import').and(this.page.locator(':enabled')).waitFor();
    await this.waitForIndex();
  }

  /** From a fresh install to the Documents tab of the indexed sample library. */
  async launchWithSampleLibrary(options?: Partial<StandInOptions>): Promise<void> {
    await this.launchApp(options);
    await this.passGate();
    await this.pressControl('Dev panel');
    await this.pressControl('Load sample library');
    await this.getControl('Dev panel').waitFor();
    await this.pressControl(/^Apartment/);
    await this.waitForIndex();
  }

  async setDevOption(label: string, choice: string): Promise<void> {
    await this.pressControl('Dev panel');
    await this.getControl(label, 'radiogroup')
      .getByRole('radio', { name: choice, exact: true })
      .click();
    await this.pressControl('Close dev panel');
  }

  /** From a library. */
  async searchLibrary(query: string): Promise<void> {
    await this.pressControl('Search');
    await this.getControl('Search this library', 'textbox').fill(query);
  }

  async sendQuestion(question: string): Promise<void> {
    await this.getControl('Question', 'textbox').fill(question);
    await this.pressControl('Send');
  }

  async waitForAnswer(): Promise<void> {
    await this.getControl('Send').waitFor();
  }

  async askQuestion(question: string): Promise<void> {
    await this.sendQuestion(question);
    await this.waitForAnswer();
  }
}
