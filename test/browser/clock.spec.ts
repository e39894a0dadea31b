import { expectVisible } from './support/assertions';
import { buildAttack } from './support/builders';
import { expect, test } from './support/fixtures';

test('an attack logged at 09:30:44 with its end set to 11:00 lasts 1:30', async ({ app }) => {
  await app.openJournal([], '2026-06-17T09:30:44Z');
  await app.tapButtons('Log attack');
  await app.submitForm();
  await app.advanceClockTo('2026-06-17T11:20:10Z');
  await app.openEditForm();
  await app.setDateTime('End', '2026-06-17T11:00');
  await app.submitForm();
  await app.expectFigures('Duration: 1:30');
});

for (const startTime of ['12:00', '12:04']) {
  test(`End now at 12:00:20 records 0:01 for a start at ${startTime}`, async ({ app }) => {
    await app.openJournal([], '2026-06-17T12:00:20Z');
    await app.tapButtons('Log attack');
    await app.setDateTime('Start', `2026-06-17T${startTime}`);
    await app.tapButtons('Save', 'End now');
    await app.expectRowNames(`Severity 5, Today, ${startTime}, 0:01`);
  });
}

// A browser has no 24-hour switch, so the preview reads the hour cycle from the language tag.
const HOUR_CYCLES = [
  { languageTag: 'en-US-u-hc-h23', expectedTime: '00:17' },
  { languageTag: 'en-US', expectedTime: '12:17 AM' },
];

for (const { languageTag, expectedTime } of HOUR_CYCLES) {
  test(`${languageTag} shows ${expectedTime} in the row, detail and form`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(
      (value) => Object.defineProperty(navigator, 'language', { value }),
      languageTag,
    );
    await app.openJournal([buildAttack('2026-06-10T00:17:00Z')]);

    await app.tapButtons(`Severity 5, Wed, Jun 10, ${expectedTime}, 2:00`);
    await app.expectFigures(`Started, ${expectedTime}`);
    await app.tapButtons('Edit');
    await expect(app.getButton('Start')).toHaveAccessibleDescription(
      `Wed, Jun 10 · ${expectedTime}`,
    );
  });
}

test.describe("when the app stays open past midnight at a month's end,", () => {
  const AFTER_MIDNIGHT = '2026-07-01T00:01:00Z';

  test.beforeEach(async ({ app }) => {
    const attack = buildAttack('2026-06-30T22:00:00Z', { end: null });
    await app.openJournal([attack], '2026-06-30T23:59:00Z');
  });

  test('"Today" becomes "Yesterday"', async ({ app }) => {
    await app.expectRowNames('Severity 5, Today, 22:00, Ongoing, 1:59');
    await app.advanceClockTo(AFTER_MIDNIGHT);
    await app.expectRowNames('Severity 5, Yesterday, 22:00, Ongoing, 2:01');
  });

  test('Patterns advances to the new month', async ({ app }) => {
    await app.openTab('Patterns');
    await expectVisible(app.getHeading('June 2026'), app.getFigure('Attacks: 1'));
    await app.advanceClockTo(AFTER_MIDNIGHT);
    await expectVisible(app.getHeading('July 2026'), app.getText('No attacks in this month.'));
  });
});
