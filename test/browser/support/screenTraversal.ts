import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expectVisible } from './assertions';
import { corruptHeader, modifyDatabaseFile, setNewerSchemaVersion } from './databaseFile';
import { test } from './fixtures';
import { swipeLeft } from './gestures';
import { LONG_TREATMENT, LONG_TRIGGER, SINGLE_WORD_TRIGGER } from './traversalJournal';

/**
 * Navigates through every screen, sheet and dialog, and calls `checkScreen` on each. It starts on
 * the Log of `TRAVERSAL_JOURNAL`; each step starts where the previous step ends.
 */
export class ScreenTraversal {
  constructor(
    private readonly app: AppDriver,
    private readonly checkScreen: (screenName: string) => Promise<void> | void,
  ) {}

  async visitAllScreens(): Promise<void> {
    await this.visitJournalScreens();
    await this.visitErrorScreens();
  }

  /** Omits the error screens, which are the only ones that need a page load. */
  async visitJournalScreens(): Promise<void> {
    test.slow();
    await this.visitLog();
    await this.visitSearch();
    await this.visitDetailAndEditForm();
    await this.visitQuickLog();
    await this.visitPatterns();
    await this.visitManageLists();
    await this.visitSettings();
    await this.visitEmptyStates();
  }

  private async checkWhenVisible(screenName: string, readyLocator: Locator): Promise<void> {
    await test.step(screenName, async () => {
      await expectVisible(readyLocator);
      await this.checkScreen(screenName);
    });
  }

  private async checkDialog(title: string): Promise<void> {
    await this.checkWhenVisible(title, this.app.getDialog(title));
  }

  private async visitLog(): Promise<void> {
    const { app } = this;
    await this.checkWhenVisible('Log', app.getButton('Set the end'));
    await app.tapButtons('Log attack');
    await this.checkDialog('End the ongoing attack first?');
    await app.tapButtons('Cancel', 'Set the end', 'End');
    await this.checkDialog('When did it end?');
    await app.tapButtons('Cancel', 'Add treatment');
    await this.checkDialog('Add treatment');
    await app.tapButtons(new RegExp(`^${LONG_TREATMENT}`));
    await this.checkWhenVisible('Toast with Undo', app.getButton('Undo'));
    // Expires the toast, which can cover the next button.
    await app.page.clock.fastForward('01:00');
    await app.tapButtons('End now');
    await this.checkWhenVisible('Ended card', app.getHeading('Ended'));
    await app.tapButtons('Not over yet');
  }

  private async visitSearch(): Promise<void> {
    const { app } = this;
    await app.tapButtons('Search');
    await app.getTextbox('Search').fill('no such word');
    await this.checkWhenVisible('Empty search', app.getText('No attacks match your search'));
    await app.getTextbox('Search').fill('Food 10');
    await app.expectRowNames(/^Severity 10, /);
    await swipeLeft(app.getRows());
    await app.tapButtons('Delete');
    await this.checkDialog('Delete this attack?');
    await app.tapButtons('Cancel', 'Close search');
  }

  private async visitDetailAndEditForm(): Promise<void> {
    const { app } = this;
    await app.tapButtons(/^Severity 8, .*Ongoing/);
    await this.checkWhenVisible('Attack detail', app.getButton('Edit'));
    await app.tapButtons('Edit');
    await this.checkWhenVisible('Edit form', app.getCheckbox(LONG_TREATMENT));
    await app.setDateTime('End', '2026-06-01T08:00');
    await app.getTextbox('Add trigger').fill(`${LONG_TRIGGER}s`);
    await app.getButton('Time taken').first().click();
    await app.tapButtons('Save');
    await this.checkWhenVisible('Edit form with errors', app.getByRole('alert').first());
    await app.tapButtons('Cancel');
    await this.checkDialog('Discard changes?');
    await app.submitForm('Discard');
    await app.submitForm('End now');
    await app.tapButtons('Back');
  }

  private async visitQuickLog(): Promise<void> {
    const { app } = this;
    await app.tapButtons('Log attack');
    await this.checkWhenVisible('Quick log form', app.getCheckbox(LONG_TRIGGER));
    await app.getRadio('2 h ago').click();
    await app.getRadio('Just ended').click();
    await app.tapButtons('Show all', 'More details');
    await app.getCheckbox('Sumatriptan').click();
    await this.checkWhenVisible('Quick log form with details', app.getTextbox('Dose'));
    await app.tapButtons('Save as ongoing');
    await this.checkDialog('Drop the end time?');
    await app.submitForm('Drop and save');
  }

  private async visitPatterns(): Promise<void> {
    const { app } = this;
    await app.openTab('Patterns');
    await expectVisible(app.getHeading('Worth raising with a doctor'));
    await this.checkWhenVisible('Patterns', app.getHeading('Symptoms'));
    const chartCount = await app.getButton('View as table').count();
    for (let index = 0; index < chartCount; index++) {
      await app.getButton('View as table').first().click();
    }
    await this.checkWhenVisible('Patterns as tables', app.getByRole('table', 'Trigger map'));
    await app.tapButtons(LONG_TREATMENT);
    await this.checkDialog(`Type of ${LONG_TREATMENT}`);
    await app.tapButtons('Close', new RegExp(`^${LONG_TRIGGER}: `));
    await this.checkWhenVisible('Filtered Log', app.getButton('Clear filter'));
    await app.openTab('Patterns');
    await app.tapButtons('Visit summary');
    await app.getRadio('12 months').click();
    await expectVisible(app.getHeading('1 June 2025 to today'));
    await this.checkWhenVisible('Visit summary', app.getHeading('Locations'));
    await app.tapButtons('Back');
  }

  private async visitManageLists(): Promise<void> {
    const { app } = this;
    const itemName = new RegExp(`^${SINGLE_WORD_TRIGGER}`);
    await app.openManageLists();
    await this.checkWhenVisible('Manage lists', app.getTextbox('Search'));
    await app.getTextbox('Search').fill(SINGLE_WORD_TRIGGER);
    await app.tapButtons(itemName);
    await this.checkDialog(SINGLE_WORD_TRIGGER);
    await app.tapButtons('Rename');
    await this.checkDialog(`Rename ${SINGLE_WORD_TRIGGER}`);
    await app.tapButtons('Cancel', itemName, 'Merge');
    await this.checkDialog(`Merge ${SINGLE_WORD_TRIGGER} into…`);
    await app.tapButtons(new RegExp(`^${LONG_TRIGGER}`));
    await this.checkDialog(`Merge ${SINGLE_WORD_TRIGGER} into ${LONG_TRIGGER}?`);
    await app.tapButtons('Cancel', itemName, 'Delete');
    await this.checkDialog(`Delete ${SINGLE_WORD_TRIGGER}?`);
    await app.tapButtons('Cancel', 'Back');
  }

  private async visitSettings(): Promise<void> {
    const { app } = this;
    await this.checkWhenVisible('Settings', app.getHeading('Settings'));
    await app.tapButtons('About Lowlight');
    await this.checkWhenVisible('About', app.getHeading('No medical advice'));
    await app.tapButtons('Open-source licences');
    await this.checkWhenVisible('Licences', app.getHeading('Licences'));
    await app.tapButtons('Back', 'Back', 'Delete all data');
    await this.checkDialog('Delete all data?');
    await app.confirmTypedDelete();
  }

  private async visitEmptyStates(): Promise<void> {
    const { app } = this;
    await this.checkWhenVisible('Empty Log', app.getText('No attacks logged yet'));
    await app.tapButtons('Log attack');
    await this.checkWhenVisible('First Quick log form', app.getByRole('group', 'Suggestions'));
    await app.tapButtons('Cancel');
    await app.openTab('Patterns');
    await this.checkWhenVisible('Empty Patterns', app.getText('No attacks in this month.'));
    await app.tapButtons('Visit summary');
    await this.checkWhenVisible('Empty visit summary', app.getText('Nothing to summarise yet'));
    await app.tapButtons('Back');
    await app.openManageLists();
    await this.checkWhenVisible('Empty trigger list', app.getText('No triggers yet'));
  }

  private async visitErrorScreens(): Promise<void> {
    const { app } = this;
    app.expectsJournalError = true;
    await modifyDatabaseFile(app.page, setNewerSchemaVersion);
    await app.loadPage();
    await this.checkWhenVisible('Newer file', app.getText('Your journal is from a newer version'));
    await modifyDatabaseFile(app.page, corruptHeader);
    await app.loadPage();
    await this.checkWhenVisible('Damaged file', app.getText('Your journal file is damaged'));
    await app.tapButtons('Start a new journal');
    await this.checkDialog('Start a new journal?');
  }
}
