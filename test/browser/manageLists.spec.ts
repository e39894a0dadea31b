import type { AppDriver } from './support/AppDriver';
import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttackOnDay, createRange } from './support/builders';
import { expect, test } from './support/fixtures';

async function expectItemNames(app: AppDriver, expectedNames: string[]): Promise<void> {
  await expectAccessibleNames(app.getButton(/ \d+ uses?/), expectedNames);
}

async function returnToLog(app: AppDriver): Promise<void> {
  await app.tapButtons('Back');
  await app.openTab('Log');
}

test.describe('for a trigger,', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal([
      buildAttackOnDay(5, { triggers: ['Red wine', 'Wine'] }),
      buildAttackOnDay(3, { triggers: ['Red wine'] }),
    ]);
    await app.openManageLists();
    await app.tapButtons('Red wine 2 uses');
  });

  test('Rename applies to past attacks', async ({ app }) => {
    await app.tapButtons('Rename');
    await app.getTextbox('Name').fill('Port');
    await app.submitForm();
    await expectItemNames(app, ['Port 2 uses', 'Wine 1 use']);
    await returnToLog(app);
    await app.expectRowNames(/2:00, Port, Wine$/, /2:00, Port$/);
  });

  test('Rename rejects a blank name', async ({ app }) => {
    await app.tapButtons('Rename');
    await app.getTextbox('Name').fill(' ');
    await app.tapButtons('Save');
    await expect(app.getByRole('alert')).toContainText('Enter a name.');
    await app.tapButtons('Cancel');
    await expectItemNames(app, ['Red wine 2 uses', 'Wine 1 use']);
  });

  test('Rename to an existing name offers a merge', async ({ app }) => {
    await app.tapButtons('Rename');
    await app.getTextbox('Name').fill('WINE');
    await app.tapButtons('Save');
    await expectVisible(app.getDialog('Merge Red wine into Wine?'));
  });

  test('Merge relinks the stated number of attacks', async ({ app }) => {
    await app.tapButtons('Merge', 'Wine 1 use');
    await expect(app.getDialog('Merge Red wine into Wine?')).toContainText('changes 2 attacks');
    await app.tapButtons('Merge');
    await expectItemNames(app, ['Wine 2 uses']);
    await returnToLog(app);
    await app.expectRowNames(/2:00, Wine$/, /2:00, Wine$/);
  });

  test('Delete unlinks the stated number of attacks', async ({ app }) => {
    await app.tapButtons('Delete');
    await expect(app.getDialog('Delete Red wine?')).toContainText('from 2 attacks');
    await app.tapButtons('Delete');
    await expectItemNames(app, ['Wine 1 use']);
    await returnToLog(app);
    await app.expectRowNames(/2:00, Wine$/, /2:00$/);
  });

  test('Hide removes its chip from Quick log', async ({ app }) => {
    await app.tapButtons('Hide');
    await returnToLog(app);
    await app.tapButtons('Log attack');
    await expectAccessibleNames(app.getCheckbox(/wine/i), ['Wine']);
  });

  test('Hide keeps it in the Log and in Patterns', async ({ app }) => {
    await app.tapButtons('Hide');
    await returnToLog(app);
    await app.expectRowNames(/2:00, Red wine, Wine$/, /2:00, Red wine$/);
    await app.openTab('Patterns');
    await expectVisible(app.getButton('Red wine: 2 (100%)'));
  });

  test('Show again restores its chip', async ({ app }) => {
    await app.tapButtons('Hide', 'Red wine 2 uses · Hidden', 'Show again');
    await returnToLog(app);
    await app.tapButtons('Log attack');
    await expectAccessibleNames(app.getCheckbox(/wine/i), ['Red wine', 'Wine']);
  });
});

test('symptoms are listed separately from triggers', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3, { triggers: ['Wine'], symptoms: ['Aura'] })]);
  await app.openManageLists();
  await app.getRadio('Symptoms').click();
  await expectItemNames(app, ['Aura 1 use']);
});

test.describe('for a treatment with two uses in one attack,', () => {
  test.beforeEach(async ({ app }) => {
    const use = { name: 'sumatriptan 50mg' };
    await app.openJournal([buildAttackOnDay(3, { treatments: [use, use] })]);
    await app.openManageLists();
    await app.getRadio('Treatments').click();
    await app.tapButtons('sumatriptan 50mg 2 uses · Triptan');
  });

  test('Change type replaces the inferred type', async ({ app }) => {
    await app.tapButtons('Change type');
    await app.getRadio(/^Ergot/).click();
    await expectItemNames(app, ['sumatriptan 50mg 2 uses · Ergot']);
  });

  test('Delete states the number of attacks, not of uses', async ({ app }) => {
    await app.tapButtons('Delete');
    await expect(app.getDialog()).toContainText('from 1 attack and');
  });
});

test('search finds both items of a merge among 300', async ({ app }) => {
  const triggers = createRange(101, 400).map((suffix) => `Food ${suffix}`);
  await app.openJournal([buildAttackOnDay(3, { triggers })]);
  await app.openManageLists();
  await app.getTextbox('Search').fill('400');
  await app.tapButtons('Food 400 1 use', 'Merge');
  await app.getDialog().locator(app.getTextbox('Search')).fill('399');
  await app.tapButtons('Food 399 1 use');
  await expectVisible(app.getDialog('Merge Food 400 into Food 399?'));
});
