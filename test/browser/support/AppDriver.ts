import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewAttack } from '../../../dev/journals/previewData';
import { expectAccessibleNames, expectVisible } from './assertions';
import { NOW } from './builders';

/** A string matches the whole accessible name. */
type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Page object for the preview. It locates elements by role and accessible name. */
export class AppDriver {
  /** Set this before opening an unreadable journal: React logs the error that a boundary catches. */
  expectsJournalError = false;

  constructor(readonly page: Page) {}

  getByRole(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  getCheckbox(name: Name): Locator {
    return this.getByRole('checkbox', name);
  }

  getRadio(name: Name): Locator {
    return this.getByRole('radio', name);
  }

  getTextbox(name: Name): Locator {
    return this.getByRole('textbox', name);
  }

  getFigure(name: Name): Locator {
    return this.getByRole('figure', name);
  }

  getHeading(name: Name): Locator {
    return this.getByRole('heading', name);
  }

  getDialog(name?: Name): Locator {
    return this.getByRole('dialog', name);
  }

  /** Excludes text on the hidden screens that the navigator keeps mounted. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getToast(message: string): Locator {
    return this.getByRole('status').getByText(message, { exact: true });
  }

  /** Matches the attack rows of the Log, including the pinned ongoing attack. */
  getRows(): Locator {
    return this.getButton(/^Severity \d+, /);
  }

  /** Creates a journal that contains `attacks`, fixes the clock at `now`, and waits for the Log. */
  async openJournal(attacks: PreviewAttack[] = [], now = NOW): Promise<void> {
    await this.page.clock.setFixedTime(now);
    await this.page.addInitScript(`globalThis.previewJournal = ${JSON.stringify({ attacks })};`);
    await this.loadPage();
    await this.waitForLog();
  }

  /** Loads the preview on the test journal's database without waiting for it to open. */
  async loadPage(): Promise<void> {
    await this.page.goto('/?journal=test');
  }

  async waitForLog(): Promise<void> {
    await expectVisible(this.getRows().or(this.getText('No attacks logged yet')).first());
  }

  /** Sets the fixed clock to `isoTime` and fires the app's pending minute timer. */
  async advanceClockTo(isoTime: string): Promise<void> {
    await this.page.clock.setFixedTime(isoTime);
    await this.page.clock.fastForward('01:00');
  }

  /** Taps the buttons in order, each in the open dialog or, without one, on the current screen. */
  async tapButtons(...names: Name[]): Promise<void> {
    const topLayer = this.getByRole('main').or(this.getDialog()).last();
    for (const name of names) await topLayer.locator(this.getButton(name)).click();
  }

  async openTab(name: 'Log' | 'Patterns' | 'Settings'): Promise<void> {
    await this.getByRole('tab', name).click();
  }

  async openManageLists(): Promise<void> {
    await this.openTab('Settings');
    await this.tapButtons('Manage lists');
  }

  /** Opens the edit form of the first attack in the Log. */
  async openEditForm(): Promise<void> {
    await this.getRows().first().click();
    await this.tapButtons('Edit');
  }

  async selectAppearance(name: 'Dark' | 'Dim' | 'Light' | 'System'): Promise<void> {
    await this.openTab('Settings');
    await this.getRadio(name).click();
    await expect(this.getRadio(name)).toBeChecked();
  }

  /** `localDateTime` has the format `2026-06-17T09:30`. */
  async setDateTime(label: 'Start' | 'End' | 'Time taken', localDateTime: string): Promise<void> {
    await this.tapButtons(label);
    await this.getTextbox(label).fill(localDateTime);
    await this.tapButtons(label);
  }

  async addItem(kind: 'trigger' | 'symptom' | 'treatment', name: string): Promise<void> {
    await this.getTextbox(`Add ${kind}`).fill(name);
    await this.tapButtons('+ Add');
  }

  /** Taps `buttonName` and waits until its form or dialog has closed. */
  async submitForm(buttonName = 'Save'): Promise<void> {
    await this.tapButtons(buttonName);
    await expect(this.getButton(buttonName)).toBeHidden();
  }

  async confirmTypedDelete(): Promise<void> {
    await this.getTextbox('Type DELETE to confirm').fill('DELETE');
    await this.submitForm('Delete everything');
  }

  async deleteAllData(): Promise<void> {
    await this.openTab('Settings');
    await this.tapButtons('Delete all data');
    await this.confirmTypedDelete();
  }

  async expectFigures(...names: Name[]): Promise<void> {
    await expectVisible(...names.map((name) => this.getFigure(name)));
  }

  async expectTexts(...texts: Name[]): Promise<void> {
    await expectVisible(...texts.map((text) => this.getText(text)));
  }

  /** Asserts the accessible names of all attack rows, in order. */
  async expectRowNames(...names: Name[]): Promise<void> {
    await expectAccessibleNames(this.getRows(), names);
  }
}
