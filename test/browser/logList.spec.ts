import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttack, buildAttackOnDay, createRange, getTimeHoursAgo } from './support/builders';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

test('attacks are listed newest first under month headings', async ({ app }) => {
  await app.openJournal([
    buildAttackOnDay(2, { severity: 3 }),
    buildAttack('2026-05-20T21:30:00Z'),
    buildAttackOnDay(16, { severity: 9 }),
  ]);
  await expectAccessibleNames(app.getRows().or(app.getHeading(/ 2026$/)), [
    'June 2026',
    'Severity 9, Yesterday, 08:00, 2:00',
    'Severity 3, Tue 2 Jun, 08:00, 2:00',
    'May 2026',
    'Severity 5, Wed 20 May, 21:30, 2:00',
  ]);
});

test('a row with five triggers shows three of them and "+2"', async ({ app }) => {
  const triggers = ['Cheese', 'Heat', 'Noise', 'Travel', 'Wine'];
  await app.openJournal([buildAttackOnDay(16, { triggers })]);
  await expect(app.getRows()).toContainText('CheeseHeatNoise+2');
});

test('scrolling loads all 200 attacks in order', async ({ app, page }) => {
  const attacks = createRange(1, 200).map((daysAgo) =>
    buildAttack(getTimeHoursAgo(24 * daysAgo), { triggers: [`No. ${daysAgo}`] }),
  );
  await app.openJournal(attacks);
  await app.getRows().first().hover();

  // The list is virtualised, so the rendered rows are collected after each scroll step.
  const renderedTriggers = new Set<string>();
  await expect(async () => {
    await app.getRows().last().scrollIntoViewIfNeeded();
    await page.mouse.wheel(0, 100);
    for (const text of await page.getByText(/^No\. /).allTextContents()) renderedTriggers.add(text);
    expect(renderedTriggers).toContain('No. 200');
  }).toPass({ intervals: [50] });

  expect([...renderedTriggers]).toEqual(attacks.flatMap(({ triggers }) => triggers));
});

test('tapping the active Log tab scrolls to the top', async ({ app }) => {
  await app.openJournal(createRange(1, 16).map((day) => buildAttackOnDay(day)));
  await app.getButton(/, Mon 1 Jun, /).scrollIntoViewIfNeeded();
  await expect(app.getHeading('June 2026')).not.toBeInViewport();
  await app.openTab('Log');
  await expect(app.getHeading('June 2026')).toBeInViewport();
});

test('Delete on the attack detail returns to the Log without the attack', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(10)]);
  await app.getRows().click();
  await app.tapButtons('Delete');
  await expectVisible(app.getDialog('Delete this attack?'));
  await app.tapButtons('Delete');
  await app.expectTexts('No attacks logged yet');
});

test('swiping a row closes the previously swiped row', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(10), buildAttackOnDay(2)]);
  await swipeLeft(app.getRows().first());
  await expectVisible(app.getButton('Delete'));
  await swipeLeft(app.getRows().last());

  // A row's Delete button precedes the row in document order.
  await expectAccessibleNames(app.getRows().or(app.getButton('Delete')), [
    /10 Jun/,
    'Delete',
    /2 Jun/,
  ]);
});

test.describe('Delete, revealed by a left swipe,', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal([buildAttackOnDay(10, { severity: 8 }), buildAttackOnDay(2)]);
    await expect(app.getButton('Delete')).toBeHidden();
    await swipeLeft(app.getRows().first());
    await app.tapButtons('Delete');
    await expect(app.getDialog('Delete this attack?')).toContainText('Wed 10 Jun 2026');
  });

  test('removes the attack on confirmation', async ({ app }) => {
    await app.tapButtons('Delete');
    await app.expectRowNames(/^Severity 5, /);
  });

  test('keeps the attack and closes the row on Cancel', async ({ app }) => {
    await app.tapButtons('Cancel');
    await expect(app.getButton('Delete')).toHaveCount(0);
    await app.expectRowNames(/^Severity 8, /, /^Severity 5, /);
  });
});
