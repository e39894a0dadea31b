import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttackOnDay } from './support/builders';
import { expect, test } from './support/fixtures';

const EQUIVALENT_NAMES = [
  { existingName: 'Übermüdung', typedName: ' übermüdung ' },
  { existingName: 'Стресс', typedName: 'стресс' },
];

for (const { existingName, typedName } of EQUIVALENT_NAMES) {
  test(`typing "${typedName}" reuses the trigger "${existingName}"`, async ({ app }) => {
    await app.openJournal([buildAttackOnDay(3, { triggers: [existingName] })]);
    await app.tapButtons('Log attack');
    await app.addItem('trigger', typedName);
    await app.submitForm();
    await app.openManageLists();
    await expectAccessibleNames(app.getButton(/ uses?$/), [`${existingName} 2 uses`]);
  });
}

test.describe('names with JavaScript, HTML or SQL syntax', () => {
  const NAMES = ['__proto__', 'a|b', '<b>x</b>', "'); DROP TABLE attacks;--"];

  test('are stored and shown as typed', async ({ app, page }) => {
    await app.openJournal();
    await app.tapButtons('Log attack');
    for (const name of NAMES) await app.addItem('trigger', name);
    await app.submitForm();

    await page.reload();
    await app.getRows().click();
    await app.expectTexts(NAMES.join(', '));
  });

  test('are counted individually and in pairs', async ({ app }) => {
    await app.openJournal([3, 5].map((day) => buildAttackOnDay(day, { triggers: NAMES })));
    await app.openTab('Patterns');
    await expectVisible(...NAMES.map((name) => app.getButton(`${name}: 2 (100%)`)));
    await app.expectFigures('__proto__ + a|b: 2');
    await expect(app.getFigure(/ \+ .*: 2$/)).toHaveCount(6);
  });
});

test.describe('notes', () => {
  const MAXIMUM_NOTES = 'Ouch🤕'.repeat(400);
  const OVERLONG_NOTES = [
    { formattedLength: '2,001', notes: `${MAXIMUM_NOTES}!` },
    { formattedLength: '1,000,000', notes: 'Throbbing '.repeat(100_000) },
  ];

  test.beforeEach(async ({ app }) => {
    await app.openJournal([buildAttackOnDay(3)]);
    await app.openEditForm();
  });

  test('of 2,000 characters with emoji are saved in full', async ({ app, page }) => {
    await app.getTextbox('Notes').fill(MAXIMUM_NOTES);
    await app.submitForm();
    await page.reload();
    await app.getRows().click();
    await app.expectTexts(MAXIMUM_NOTES);
  });

  for (const { formattedLength, notes } of OVERLONG_NOTES) {
    test(`of ${formattedLength} characters are rejected inline, not truncated`, async ({ app }) => {
      await app.getTextbox('Notes').fill(notes);
      await app.tapButtons('Save');
      await expect(app.getByRole('alert')).toContainText(
        `Too long: ${formattedLength} characters.`,
      );
      // Comparing lengths keeps a megabyte of text out of the failure message.
      expect((await app.getTextbox('Notes').inputValue()).length).toBe(notes.length);
    });
  }
});
