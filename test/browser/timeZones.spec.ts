import type { AppDriver } from './support/AppDriver';
import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttack } from './support/builders';
import { test } from './support/fixtures';

async function logAttack(app: AppDriver, localStart: string, localEnd: string): Promise<void> {
  await app.tapButtons('Log attack');
  await app.setDateTime('Start', localStart);
  await app.setDateTime('End', localEnd);
  await app.submitForm();
}

const MONTH_BOUNDARY_CASES = [
  {
    timezoneId: 'UTC',
    start: '2026-07-31T23:59',
    end: '2026-08-01T03:59',
    now: '2026-08-10T12:00:00Z',
    expectedMonth: 'July 2026',
    expectedDay: '31 Jul',
  },
  {
    timezoneId: 'America/New_York',
    start: '2026-01-31T20:25',
    end: '2026-02-01T00:25',
    now: '2026-02-10T12:00:00Z',
    expectedMonth: 'January 2026',
    expectedDay: '31 Jan',
  },
];

for (const { timezoneId, start, end, now, expectedMonth, expectedDay } of MONTH_BOUNDARY_CASES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`an attack that starts at ${start} belongs to ${expectedMonth}`, async ({ app }) => {
      await app.openJournal([], now);
      await logAttack(app, start, end);

      await expectAccessibleNames(app.getHeading(/ 2026$/), [expectedMonth]);
      await app.openTab('Patterns');
      await app.expectTexts('No attacks in this month.');
      await app.tapButtons('Previous month');
      await app.expectFigures('Attacks: 1', 'Total hours: 4.0');
      await expectVisible(app.getByRole('img', `Attacks per day: 1 on ${expectedDay}`));
    });
  });
}

test.describe('in Europe/Berlin', () => {
  const NOW_IN_NOVEMBER = '2026-11-10T12:00:00Z';
  test.use({ timezoneId: 'Europe/Berlin' });

  test('23:00 to 07:00 lasts 7:00 when daylight saving time starts', async ({ app }) => {
    await app.openJournal([], NOW_IN_NOVEMBER);
    await logAttack(app, '2026-03-28T23:00', '2026-03-29T07:00');
    await app.expectRowNames('Severity 5, Sat 28 Mar, 23:00, 7:00');
  });

  test('23:00 to 07:00 lasts 9:00 when daylight saving time ends', async ({ app }) => {
    await app.openJournal([], NOW_IN_NOVEMBER);
    await logAttack(app, '2026-10-24T23:00', '2026-10-25T07:00');
    await app.expectRowNames('Severity 5, Sat 24 Oct, 23:00, 9:00');
  });

  test('an edit preserves a start in the repeated hour', async ({ app }) => {
    await app.openJournal([buildAttack('2026-10-25T02:30:00+01:00')], NOW_IN_NOVEMBER);
    await app.openEditForm();
    await app.tapButtons('Increase severity', 'Save');
    await app.expectFigures(/^Severity 6, /, 'Started, 02:30', 'Duration: 2:00');
  });
});
