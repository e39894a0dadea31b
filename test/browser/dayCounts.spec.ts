import { expectVisible } from './support/assertions';
import { buildAttack, buildAttackOnDay, createRange } from './support/builders';
import { expect, test } from './support/fixtures';

/** Builds one attack on each of `daysOfMonth`, each with one use of `treatmentName`. */
function buildTreatedAttacks(treatmentName: string, daysOfMonth: number[]) {
  return daysOfMonth.map((day) => buildAttackOnDay(day, { treatments: [{ name: treatmentName }] }));
}

test.describe('an attack from 30 Jan 22:00 to 2 Feb 06:00', () => {
  test.beforeEach(async ({ app }) => {
    const attack = buildAttack('2026-01-30T22:00:00Z', { end: '2026-02-02T06:00:00Z' });
    await app.openJournal([attack], '2026-02-20T12:00:00Z');
    await app.openTab('Patterns');
  });

  test('counts as 1 attack, 56.0 hours and 2 attack days in January', async ({ app }) => {
    await app.tapButtons('Previous month');
    await app.expectFigures('Attacks: 1', 'Total hours: 56.0', 'Attack days: 2');
  });

  test('counts as no attack but 2 attack days in February', async ({ app }) => {
    await app.expectTexts(
      'No attacks in this month.',
      'An attack from 30 Jan ran into this month.',
    );
    await app.expectFigures('Attack days: 2');
  });
});

test('two attacks with four uses on one day are 1 attack day and 1 medicine day', async ({
  app,
}) => {
  await app.openJournal([
    buildAttack('2026-06-03T08:00:00Z', {
      treatments: [{ name: 'Sumatriptan' }, { name: 'Ibuprofen' }],
    }),
    buildAttack('2026-06-03T18:00:00Z', {
      treatments: [{ name: 'Sumatriptan' }, { name: 'Cold pack' }],
    }),
  ]);
  await app.openTab('Patterns');
  await app.expectFigures('Attacks: 2', 'Attack days: 1', 'Medicine days: 1');
});

test('"Blue tablets" is listed as not counted until it has a medicine type', async ({ app }) => {
  const notCountedNote = app.getText(/^Not counted in medicine days\./);
  await app.openJournal(buildTreatedAttacks('Blue tablets', [3]));
  await app.openTab('Patterns');
  await expectVisible(app.getFigure('Medicine days: 0'), notCountedNote);

  await app.tapButtons('Blue tablets');
  await app.getRadio(/^Other medicine/).click();
  await app.expectFigures('Medicine days: 1');
  await expect(notCountedNote).toBeHidden();
});

test.describe('the medicine-days notice', () => {
  const NOTICE_TITLE = 'Worth raising with a doctor';

  test('appears when triptan days go from 9 to 10', async ({ app }) => {
    await app.openJournal(buildTreatedAttacks('Sumatriptan', createRange(1, 9)));
    await app.openTab('Patterns');
    await app.expectFigures('Medicine days: 9');
    await expect(app.getHeading(NOTICE_TITLE)).toBeHidden();

    await app.openTab('Log');
    await app.tapButtons('Log attack', 'Save', 'Add treatment', /^Sumatriptan/);
    await app.openTab('Patterns');
    await expectVisible(app.getHeading(NOTICE_TITLE));
    await app.expectTexts(
      'Triptans were logged on 10 days in June 2026.',
      /more than three months .* Only doses logged here are counted/,
    );
  });

  test('is absent with Ibuprofen alone on 14 days', async ({ app }) => {
    await app.openJournal(buildTreatedAttacks('Ibuprofen', createRange(1, 14)));
    await app.openTab('Patterns');
    await app.expectFigures('Medicine days: 14');
    await expect(app.getHeading(NOTICE_TITLE)).toBeHidden();
  });

  test('appears with a triptan on 6 days and Ibuprofen on 4 others', async ({ app }) => {
    await app.openJournal([
      ...buildTreatedAttacks('Sumatriptan', createRange(1, 6)),
      ...buildTreatedAttacks('Ibuprofen', createRange(7, 10)),
    ]);
    await app.openTab('Patterns');
    await expectVisible(app.getHeading(NOTICE_TITLE));
    await app.expectTexts(/more than one type were logged on 10 days/);
  });
});
