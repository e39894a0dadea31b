import { expectVisible } from './support/assertions';
import { buildAttack, buildOngoingAttack, getTimeHoursAgo } from './support/builders';
import { expect, test } from './support/fixtures';

function buildDose(hoursAgo: number) {
  return { name: 'Sumatriptan', dose: '50 mg', takenAt: getTimeHoursAgo(hoursAgo) };
}

const TWO_TREATED_ATTACKS = [
  buildAttack(getTimeHoursAgo(25), { treatments: [buildDose(25), buildDose(23)] }),
  buildOngoingAttack(5, { treatments: [buildDose(4), buildDose(1.5)] }),
];

test("the card shows the count and last time of this attack's doses", async ({ app }) => {
  await app.openJournal(TWO_TREATED_ATTACKS);
  await app.expectTexts('Sumatriptan 50 mg ×2, last 1 h 30 min ago');
});

test('the treatment sheet counts uses in the past 24 hours across attacks', async ({ app }) => {
  await app.openJournal(TWO_TREATED_ATTACKS);
  await app.tapButtons('Add treatment');
  await expectVisible(app.getButton('Sumatriptan 50 mg · 3 uses in the past 24 h'));
});

test('Undo removes only the dose that was just added', async ({ app }) => {
  await app.openJournal([buildOngoingAttack(3, { treatments: [buildDose(2)] })]);
  await app.tapButtons('Add treatment', /^Sumatriptan/);
  await app.expectTexts('Sumatriptan 50 mg ×2, last just now');
  await app.getButton('Undo').click();
  await app.expectTexts('Sumatriptan 50 mg ×1, last 2 h ago');
});

const DURATION_NOTES = [
  { hours: 24, date: '2026-06-18', text: 'Is it already over?' },
  {
    hours: 72,
    date: '2026-06-20',
    text: 'An attack that lasts more than 72 hours is a reason to contact a doctor.',
  },
];

for (const { hours, date, text } of DURATION_NOTES) {
  test(`the ${hours}-hour note appears when the duration passes ${hours}:00`, async ({ app }) => {
    await app.openJournal([buildOngoingAttack(0)], `${date}T11:59:00Z`);
    await app.expectTexts(`${hours - 1}:59`);
    await expect(app.getText(text)).toBeHidden();

    await app.advanceClockTo(`${date}T12:01:00Z`);
    await app.expectTexts(`${hours}:01`, text);
  });
}

test('Set the end defaults to four hours after the start', async ({ app }) => {
  await app.openJournal([buildOngoingAttack(30)]);
  await app.tapButtons('Set the end', 'Save');
  await app.expectRowNames('Severity 5, Yesterday, 06:00, 4:00');
});
