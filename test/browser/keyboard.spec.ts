import type { Locator } from '@playwright/test';
import { expectVisible } from './support/assertions';
import { buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 60;

async function focusWithTab(control: Locator): Promise<void> {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} is not focused after ${MAX_TAB_PRESSES} Tab presses.`);
}

async function focusAndPress(control: Locator, key = 'Enter'): Promise<void> {
  await focusWithTab(control);
  await control.page().keyboard.press(key);
}

test.describe('the keyboard alone', () => {
  test('logs an attack', async ({ app, page }) => {
    await app.openJournal();
    await focusAndPress(app.getButton('Log attack'));
    await focusAndPress(app.getByRole('slider', 'Severity'), 'ArrowRight');
    await focusAndPress(app.getRadio('1 h ago'), 'Space');
    await focusAndPress(app.getCheckbox('Stress'), 'Space');
    await focusWithTab(app.getTextbox('Add trigger'));
    await page.keyboard.type('Long drive\n');
    await focusAndPress(app.getButton('Save'));
    await app.expectRowNames('Severity 6, Today, 11:00, Ongoing, 1:00, Stress, Long drive');
  });

  test('treats, ends and rates an attack', async ({ app }) => {
    await app.openJournal([buildOngoingAttack(1)]);
    await focusAndPress(app.getButton('Add treatment'));
    await focusAndPress(app.getButton('Ibuprofen'));
    await expect(app.getDialog()).toBeHidden();
    await focusAndPress(app.getButton('End now'), 'Space');
    await focusAndPress(app.getRadio('Yes'), 'Space');
    await focusAndPress(app.getButton('Severity 5, Today, 11:00, 1:00'));
    await app.expectFigures('Ibuprofen, 12:00, Helped');
  });

  test('deletes an attack', async ({ app }) => {
    await app.openJournal([buildAttackOnDay(3)]);
    await focusAndPress(app.getRows());
    await focusAndPress(app.getButton('Delete'));
    await focusAndPress(app.getDialog().locator(app.getButton('Delete')));
    await app.expectTexts('No attacks logged yet');
  });

  test('shows a chart as a table', async ({ app }) => {
    await app.openJournal([buildAttackOnDay(3)]);
    await focusAndPress(app.getByRole('tab', 'Patterns'));
    await focusAndPress(app.getButton('View as table').first());
    await expectVisible(app.getByRole('row', '3 Jun: Attacks 1'));
  });
});

const DIALOGS = [
  { buttonName: 'Log attack', title: 'End the ongoing attack first?' },
  { buttonName: 'Add treatment', title: 'Add treatment' },
];

for (const { buttonName, title } of DIALOGS) {
  test.describe(`the "${title}" dialog`, () => {
    test.beforeEach(async ({ app }) => {
      await app.openJournal([buildOngoingAttack(1)]);
      await focusAndPress(app.getButton(buttonName));
      await expectVisible(app.getDialog(title));
    });

    test('focuses its heading on opening', async ({ app }) => {
      await expect(app.getHeading(title)).toBeFocused();
    });

    test('keeps Tab and Shift+Tab on its accessible elements', async ({ app, page }) => {
      const dialog = app.getDialog(title);
      // The buttons, the heading and a text field, plus one press to wrap around.
      const pressesPerCycle = (await dialog.getByRole('button').count()) + 3;
      for (const key of ['Tab', 'Shift+Tab']) {
        for (let pressCount = 0; pressCount < pressesPerCycle; pressCount++) {
          await page.keyboard.press(key);
          await expect(dialog.locator(':focus:not([aria-hidden])')).toHaveCount(1);
        }
      }
    });

    test('returns the focus to its button on Escape', async ({ app, page }) => {
      await page.keyboard.press('Escape');
      await expect(app.getDialog()).toBeHidden();
      await expect(app.getButton(buttonName)).toBeFocused();
    });
  });
}
