import { expect, test } from './support/fixtures';
import { ScreenTraversal } from './support/screenTraversal';
import { TRAVERSAL_JOURNAL } from './support/traversalJournal';

const HEALTH_VALUES = TRAVERSAL_JOURNAL.flatMap((attack) => [
  attack.start.slice(0, 'YYYY-MM-DD'.length),
  String(Date.parse(attack.start)),
  ...(attack.notes?.split('\n') ?? []),
  ...(attack.triggers ?? []),
  ...(attack.symptoms ?? []),
  ...(attack.treatments ?? []).flatMap(({ name, dose }) => (dose ? [name, dose] : [name])),
]);

/** Runs in the page. Returns everything that the browser stores outside the database. */
function serializeBrowserState(): string {
  return JSON.stringify([
    localStorage,
    sessionStorage,
    history.state,
    document.title,
    document.cookie,
  ]);
}

test('no screen puts health data in web storage, history, the URL or the console', async ({
  app,
  page,
  context,
}) => {
  const consoleMessages: string[] = [];
  context.on('console', (message) => consoleMessages.push(message.text()));
  await app.openJournal(TRAVERSAL_JOURNAL);
  await app.getByRole('switch', 'Dim screen').click();
  const initialUrl = page.url();

  await new ScreenTraversal(app, async (screenName) => {
    const exposedText = [await page.evaluate(serializeBrowserState), ...consoleMessages].join();
    const leakedValues = HEALTH_VALUES.filter((value) => exposedText.includes(value));
    expect(leakedValues, screenName).toEqual([]);
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['appearance']);
    expect(page.url()).toBe(initialUrl);
  }).visitAllScreens();
});
