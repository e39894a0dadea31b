import { expectVisible } from './support/assertions';
import { buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';
import { doubleTap, pressTwiceSynchronously } from './support/gestures';

test.describe('a second tap on Save', () => {
  // The attack has an end, because the store would reject a duplicate ongoing attack anyway.
  test.beforeEach(async ({ app }) => {
    await app.openJournal();
    await app.tapButtons('Log attack');
    await app.getRadio('1 h ago').click();
    await app.getRadio('Just ended').click();
  });

  test('saves no second attack while the write is pending', async ({ app }) => {
    await pressTwiceSynchronously(app.getButton('Save'));
    await app.openTab('Patterns');
    await app.expectFigures('Attacks: 1');
  });

  test("doesn't open the tab underneath after the form has closed", async ({ app }) => {
    await doubleTap(app.getButton('Save'), () => app.waitForLog());
    await app.expectRowNames('Severity 5, Today, 11:00, 1:00');
  });
});

// Uses a treatment, because an attack may contain the same treatment twice but not the same trigger.
test('a double tap on "+ Add" adds one item', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3)]);
  await app.openEditForm();
  await app.getTextbox('Add treatment').fill('Ginger tea');
  await pressTwiceSynchronously(app.getButton('+ Add'));
  await app.submitForm();
  await expect(app.getFigure(/^Ginger tea/)).toHaveCount(1);
});

test('a double tap on End now changes nothing on the Ended card', async ({ app }) => {
  await app.openJournal([buildOngoingAttack(2, { treatments: [{ name: 'Sleep' }] })]);
  await doubleTap(app.getButton('End now'), () => expectVisible(app.getHeading('Ended')));
  await app.tapButtons('Severity 5, Today, 10:00, 2:00');
  await app.expectFigures('Sleep, No time, Not sure if it helped');
});

test.describe('a double tap on a treatment records one use', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal([
      buildAttackOnDay(3, { treatments: [{ name: 'Sumatriptan' }] }),
      buildOngoingAttack(2),
    ]);
  });

  test('in the treatment sheet', async ({ app }) => {
    await app.tapButtons('Add treatment');
    await pressTwiceSynchronously(app.getButton(/^Sumatriptan/));
    await app.tapButtons(/Ongoing/);
    await expect(app.getFigure(/^Sumatriptan/)).toHaveCount(1);
  });

  test('in the edit form', async ({ app }) => {
    await app.openEditForm();
    await doubleTap(app.getCheckbox('Sumatriptan'));
    await app.submitForm();
    await expect(app.getFigure(/^Sumatriptan/)).toHaveCount(1);
  });
});
