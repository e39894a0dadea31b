import { expectAccessibleNames } from './support/assertions';
import { buildAttackOnDay } from './support/builders';
import { expect, test } from './support/fixtures';
import { doubleFontSizes } from './support/fontScaling';
import { findClippedContent } from './support/pageMeasurements';
import { ScreenTraversal } from './support/screenTraversal';
import { TRAVERSAL_JOURNAL } from './support/traversalJournal';

test('a row spans the width of a phone, less 16 of padding on each side', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3)]);
  expect(await app.getRows().boundingBox()).toMatchObject({ x: 16, width: 390 - 2 * 16 });
});

test('the tab bar spans the full width of a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.openJournal();
  expect(await app.getByRole('tablist').boundingBox()).toMatchObject({ x: 0, width: 1180 });
});

test('a form saves its contents exactly once after two rotations', async ({ app, page }) => {
  await app.openJournal();
  await app.tapButtons('Log attack', 'More details');
  await app.getCheckbox('Stress').click();
  await app.getCheckbox('Ibuprofen').click();
  await app.getTextbox('Dose').fill('400 mg');
  await app.getTextbox('Notes').fill('Lying down');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
  await app.submitForm();

  await app.getRows().click();
  await expectAccessibleNames(app.getFigure(/^Ibuprofen/), [/^Ibuprofen 400 mg, /]);
  await app.expectTexts('Stress', 'Lying down');
});

test.describe('at 320 × 568 with doubled font sizes and 40-character names', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(doubleFontSizes);
    await app.openJournal(TRAVERSAL_JOURNAL);
    await expect(app.getHeading('Log')).toHaveCSS('font-size', '56px');
  });

  test('nothing is clipped on any screen or dialog', async ({ app, page }) => {
    await new ScreenTraversal(app, async (screenName) => {
      // Polls because charts and tables resize in a second layout pass.
      await expect.soft.poll(() => page.evaluate(findClippedContent), screenName).toEqual([]);
    }).visitAllScreens();
  });

  test('Save is in the viewport in Quick log', async ({ app }) => {
    await app.tapButtons('Log attack', 'End and continue');
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  });

  test('Save is in the viewport in the edit form, below the ongoing notice', async ({ app }) => {
    await app.openEditForm();
    await app.expectTexts('Will be saved as ongoing for 73:00.');
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  });
});
