import { expectVisible } from './support/assertions';
import { buildAttack, buildAttackOnDay, createRange, getTimeHoursAgo } from './support/builders';
import { expect, test } from './support/fixtures';

test('Next month is disabled on reaching the current month', async ({ app }) => {
  await app.openJournal();
  await app.openTab('Patterns');
  await app.tapButtons('Previous month');
  await expectVisible(app.getHeading('May 2026'));
  await app.tapButtons('Next month');
  await expectVisible(app.getHeading('June 2026'));
  await expect(app.getButton('Next month')).toBeDisabled();
});

test('the helped share is "—" when no use is rated', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3, { treatments: [{ name: 'Ibuprofen' }] })]);
  await app.openTab('Patterns');
  await app.expectFigures('Treatments helped: —');
});

test('pairs require two attacks with triggers', async ({ app }) => {
  await app.openJournal([
    buildAttackOnDay(3, { triggers: ['Stress', 'Wine'] }),
    buildAttackOnDay(5),
  ]);
  await app.openTab('Patterns');
  await app.expectTexts('Log triggers on at least two attacks to see pairs.');
});

test("the heat map's accessible name states the most frequent pair", async ({ app }) => {
  await app.openJournal([
    buildAttackOnDay(3, { triggers: ['Stress', 'Wine'] }),
    buildAttackOnDay(5, { triggers: ['Heat', 'Stress', 'Wine'] }),
  ]);
  await app.openTab('Patterns');
  await expectVisible(app.getByRole('img', /^Trigger map .*Stress and Wine, in 2 attacks/));
});

test('20 severities that sum to 87 average 4.4', async ({ app }) => {
  const attacks = createRange(0, 19).map((index) =>
    buildAttack(getTimeHoursAgo(2 + index), { severity: index < 7 ? 5 : 4 }),
  );
  await app.openJournal(attacks);
  await app.openTab('Patterns');
  await app.expectFigures('Attacks: 20', 'Average severity: 4.4');
});

test('a trigger on 29 of 200 attacks shows 15%', async ({ app }) => {
  const attacks = createRange(0, 199).map((index) =>
    buildAttack(getTimeHoursAgo(2 + index), { triggers: index < 29 ? ['Stress'] : [] }),
  );
  await app.openJournal(attacks);
  await app.openTab('Patterns');
  await expectVisible(app.getFigure('Attacks: 200'), app.getButton('Stress: 29 (15%)'));
});
