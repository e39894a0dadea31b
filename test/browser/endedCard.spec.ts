import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';

test.describe('the Ended card of a 3-hour attack', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal([
      buildOngoingAttack(3, {
        treatments: [
          { name: 'Sumatriptan', dose: '50 mg' },
          { name: 'Sleep', helped: 'no' },
        ],
      }),
    ]);
    await app.tapButtons('End now');
    await expectVisible(app.getHeading('Ended'), app.getFigure('Duration: 3:00'));
  });

  test('offers a rating only for unrated treatments', async ({ app }) => {
    await expectAccessibleNames(app.getByRole('radiogroup'), ['Did Sumatriptan 50 mg help?']);
  });

  test('applies consecutive changes without overwriting earlier ones', async ({ app }) => {
    await app.getRadio('Partly').click();
    await app.tapButtons('Increase severity', 'Increase severity', 'Change end');
    await app.setDateTime('End', '2026-06-17T11:15');
    await app.submitForm();

    await app.tapButtons('Severity 7, Today, 09:00, 2:15');
    await app.expectFigures('Sumatriptan 50 mg, No time, Partly helped', 'Ended, 11:15');
  });

  test('makes the attack ongoing again on "Not over yet"', async ({ app }) => {
    await app.tapButtons('Not over yet');
    await app.expectRowNames('Severity 5, Today, 09:00, Ongoing, 3:00');
    await expect(app.getHeading('Ended')).toBeHidden();
  });

  test('omits "Not over yet" while another attack is ongoing', async ({ app }) => {
    await app.tapButtons('Log attack', 'Save');
    await expectVisible(app.getButton('End now'), app.getHeading('Ended'));
    await expect(app.getButton('Not over yet')).toBeHidden();
  });

  test('persists across reloads until it is dismissed', async ({ app, page }) => {
    await page.reload();
    await app.tapButtons('Dismiss');
    await expect(app.getHeading('Ended')).toBeHidden();

    await page.reload();
    await app.expectRowNames('Severity 5, Today, 09:00, 3:00');
    await expect(app.getHeading('Ended')).toBeHidden();
  });
});

test('the Ended card of a 30-hour attack prompts for the end until it is corrected', async ({
  app,
}) => {
  await app.openJournal([buildOngoingAttack(30)]);
  await app.tapButtons('End now');
  await expectVisible(app.getText('When did it end?'), app.getFigure('Duration: 30:00'));

  await app.tapButtons('Set the end');
  await app.setDateTime('End', '2026-06-16T13:30');
  await app.submitForm();
  await app.expectFigures('Duration: 7:30');
  await expect(app.getText('When did it end?')).toBeHidden();
});
