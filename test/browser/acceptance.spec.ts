import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttackOnDay, buildOngoingAttack } from './support/builders';
import { expect, test } from './support/fixtures';
import { measureContentBounds } from './support/pageMeasurements';
import { ScreenTraversal } from './support/screenTraversal';
import { TRAVERSAL_JOURNAL } from './support/traversalJournal';

test('1. Fresh install: Log and Patterns show their empty states', async ({ app, page }) => {
  await page.goto('/');
  await expectVisible(app.getText('No attacks logged yet'), app.getButton('Log attack'));
  await app.openTab('Patterns');
  await app.expectTexts('No attacks in this month.');
});

test('2. Quick log: Save as ongoing pins the attack with its severity', async ({ app }) => {
  await app.openJournal();
  await app.tapButtons('Log attack');
  await app.getByRole('slider', 'Severity').fill('7');
  await app.addItem('trigger', 'Bright light');
  await app.tapButtons('Save as ongoing');

  await app.expectRowNames('Severity 7, Today, 12:00, Ongoing, 0:00, Bright light');
  await expectVisible(app.getText('Ongoing'), app.getButton('End now'));
});

test('3. One ongoing attack at a time: Log attack prompts to end it first', async ({ app }) => {
  await app.openJournal([buildOngoingAttack(3)]);
  await app.tapButtons('Log attack');
  await expectVisible(app.getDialog('End the ongoing attack first?'));
});

test('4. End now: an attack that started 2 hours ago ends with 2:00', async ({ app }) => {
  await app.openJournal([buildOngoingAttack(2)]);
  await app.tapButtons('End now', 'Severity 5, Today, 10:00, 2:00');
  await app.expectFigures('Severity 5, Moderate, Wed 17 Jun 2026, Ended', 'Duration: 2:00');
});

test('5. Time order: an end before the start is rejected inline', async ({ app, page }) => {
  await app.openJournal([buildAttackOnDay(10)]);
  await app.openEditForm();
  await app.setDateTime('End', '2026-06-10T07:00');
  await app.tapButtons('Save');
  await expect(app.getByRole('alert')).toContainText('The end must be after the start.');

  await page.reload();
  await app.expectRowNames('Severity 5, Wed 10 Jun, 08:00, 2:00');
});

test('6. Trigger counts: triggers and pairs are ranked by count', async ({ app }) => {
  await app.openJournal();
  for (const triggers of [['Sleep loss', 'Stress'], ['Stress'], ['Sleep loss', 'Stress', 'Wine']]) {
    await app.tapButtons('Log attack');
    await app.getRadio('1 h ago').click();
    await app.getRadio('Just ended').click();
    for (const name of triggers) await app.addItem('trigger', name);
    await app.submitForm();
  }
  await app.openTab('Patterns');

  await expectAccessibleNames(app.getButton(/%\)$/), [
    'Stress: 3 (100%)',
    'Sleep loss: 2 (67%)',
    'Wine: 1 (33%)',
  ]);
  await expectAccessibleNames(app.getFigure(/ \+ /), [
    'Sleep loss + Stress: 2',
    'Sleep loss + Wine: 1',
    'Stress + Wine: 1',
  ]);
});

test('7. Helped share: yes, partly, no and unknown give 50%', async ({ app }) => {
  const ratings = ['yes', 'partly', 'no', 'unknown'] as const;
  const treatments = ratings.map((helped) => ({ name: 'Ibuprofen', helped }));
  await app.openJournal([buildAttackOnDay(3, { treatments })]);
  await app.openTab('Patterns');
  await app.expectFigures('Treatments helped: 50%', 'Ibuprofen: 4 uses, 50% helped');
});

test('8. Duplicate names: " stress " increments the use count of "Stress"', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3, { triggers: ['Stress'] })]);
  await app.tapButtons('Log attack');
  await app.addItem('trigger', ' stress ');
  await app.submitForm();
  await app.openManageLists();
  await expectAccessibleNames(app.getButton(/ uses?$/), ['Stress 2 uses']);
});

test('9. Merge triggers: only Wine remains after Red wine is merged into it', async ({ app }) => {
  await app.openJournal([buildAttackOnDay(3, { triggers: ['Red wine', 'Wine'] })]);
  await app.openManageLists();
  await app.tapButtons('Red wine 1 use', 'Merge', 'Wine 1 use');
  await app.submitForm('Merge');

  await expectAccessibleNames(app.getButton(/ uses?$/), ['Wine 1 use']);
  await app.tapButtons('Back');
  await app.openTab('Log');
  await app.expectRowNames('Severity 5, Wed 3 Jun, 08:00, 2:00, Wine');
});

test('10. Delete all data: every screen returns to its empty state', async ({ app }) => {
  const items = { triggers: ['Wine'], symptoms: ['Aura'], treatments: [{ name: 'Sleep' }] };
  await app.openJournal([buildAttackOnDay(3), buildOngoingAttack(2, items)]);
  await app.deleteAllData();

  await app.expectTexts('No attacks logged yet');
  await expect(app.getRows()).toHaveCount(0);
  await app.openTab('Patterns');
  await app.expectTexts('No attacks in this month.');
  await app.openManageLists();
  for (const listName of ['Triggers', 'Symptoms', 'Treatments']) {
    await app.getRadio(listName).click();
    await app.expectTexts(`No ${listName.toLowerCase()} yet`);
  }
});

test('11. No network: every screen works offline without a request', async ({
  app,
  page,
  context,
}) => {
  await app.openJournal(TRAVERSAL_JOURNAL);
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  await context.setOffline(true);

  await new ScreenTraversal(app, (screenName) => {
    expect(requestUrls, `requests up to "${screenName}"`).toEqual([]);
  }).visitJournalScreens();
});

test('12. Tablet layout: content is centred and at most 680 wide', async ({ app, page }) => {
  const viewport = { width: 1180, height: 820 };
  await page.setViewportSize(viewport);
  await app.openJournal(TRAVERSAL_JOURNAL);

  await new ScreenTraversal(app, async (screenName) => {
    const { left, right } = await page.evaluate(measureContentBounds);
    const centreOffset = Math.abs((left + right) / 2 - viewport.width / 2);
    expect.soft(right - left, `content width of "${screenName}"`).toBeLessThanOrEqual(680);
    expect.soft(centreOffset, `centre offset of "${screenName}"`).toBeLessThanOrEqual(4);
  }).visitAllScreens();
});
