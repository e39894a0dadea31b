import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { findUndersizedTargets } from './support/pageMeasurements';
import { ScreenTraversal } from './support/screenTraversal';
import { TRAVERSAL_JOURNAL } from './support/traversalJournal';

async function findAxeViolations(page: Page) {
  // The default mode opens an extra page for each run, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

for (const theme of ['Dark', 'Dim', 'Light'] as const) {
  test(`axe finds no violation on any screen or dialog in ${theme}`, async ({ app, page }) => {
    await app.openJournal(TRAVERSAL_JOURNAL);
    await app.selectAppearance(theme);
    await app.openTab('Log');

    await new ScreenTraversal(app, async (screenName) => {
      expect.soft(await findAxeViolations(page), screenName).toEqual([]);
    }).visitAllScreens();
  });
}

test('no touch target on any screen or dialog is under 44 × 44', async ({ app, page }) => {
  await app.openJournal(TRAVERSAL_JOURNAL);
  await new ScreenTraversal(app, async (screenName) => {
    expect.soft(await page.evaluate(findUndersizedTargets, 44), screenName).toEqual([]);
  }).visitAllScreens();
});
