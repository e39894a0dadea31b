import { chromium, expect, test, type BrowserContext } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { AppDriver } from '../support/AppDriver';
import { queryDatabase, readPoolFiles, unloadApp } from '../support/databaseFile';
import { installTapTimestamps } from '../support/gestures';

const KILL_COUNT = 20;

/** A value above 1 lets some kills happen just after the confirmation. */
const MAX_KILL_DELAY_IN_SAVE_DURATIONS = 1.1;

/** Each save inserts exactly one row into each of these tables. */
const WRITTEN_TABLES = [
  'attacks',
  'notes',
  'triggers',
  'symptoms',
  'treatments',
  'attack_triggers',
  'attack_symptoms',
  'attack_treatments',
];

async function launchBrowser(): Promise<AppDriver> {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'));
  await context.addInitScript(installTapTimestamps);
  return new AppDriver(await context.newPage());
}

async function getBrowserProcessId(context: BrowserContext): Promise<number> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({ type }) => type === 'browser');
  if (!browserProcess) throw new Error('SystemInfo.getProcessInfo lists no "browser" process.');
  return browserProcess.id;
}

/** Fills Quick log with an ended attack whose notes and three new items are all `label`. */
async function fillQuickLog(app: AppDriver, label: string): Promise<void> {
  await app.tapButtons('Log attack', 'More details');
  await app.getRadio('Just ended').click();
  await app.addItem('trigger', label);
  await app.addItem('symptom', label);
  await app.addItem('treatment', label);
  await app.getTextbox('Notes').fill(label);
}

/** Runs in the page, so that no polling interval delays the confirmation. */
function saveAndWaitForToast(saveButton: HTMLElement): Promise<void> {
  return new Promise((resolve) => {
    new MutationObserver(() => {
      if (document.body.textContent.includes('Attack saved')) resolve();
    }).observe(document.body, { childList: true, subtree: true });
    saveButton.click();
  });
}

/** Saves the open form and returns the milliseconds until its confirmation. */
async function measureSave(app: AppDriver): Promise<number> {
  const saveButton = await app.getButton('Save').evaluateHandle((button: HTMLElement) => button);
  const startTime = performance.now();
  await saveButton.evaluate(saveAndWaitForToast);
  return performance.now() - startTime;
}

/** Starts a save, kills the browser after `delayMs`, and returns whether the save was confirmed. */
async function killDuringSave(app: AppDriver, delayMs: number): Promise<boolean> {
  const context = app.page.context();
  const processId = await getBrowserProcessId(context);
  const saveButton = await app.getButton('Save').evaluateHandle((button: HTMLElement) => button);
  const closeEvent = context.waitForEvent('close');

  const confirmation = saveButton.evaluate(saveAndWaitForToast).then(
    () => true,
    () => false,
  );
  await setTimeout(delayMs);
  // Playwright starts the browser as a process group leader. Killing the group also stops the
  // renderer, which would otherwise complete the write.
  process.kill(-processId, 'SIGKILL');
  await closeEvent;
  return confirmation;
}

async function hasRollbackJournal(app: AppDriver): Promise<boolean> {
  await unloadApp(app.page);
  const files = await readPoolFiles(app.page);
  return files.some(({ sqlitePath }) => sqlitePath.endsWith('-journal'));
}

async function expectConsistentDatabase(
  { page }: AppDriver,
  confirmedLabels: string[],
): Promise<void> {
  expect(await queryDatabase(page, 'PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await queryDatabase(page, 'PRAGMA foreign_key_check')).toEqual([]);

  const storedLabels = (await queryDatabase(page, 'SELECT notes FROM notes')).flat();
  expect(storedLabels).toEqual(expect.arrayContaining(confirmedLabels));
  for (const table of WRITTEN_TABLES) {
    const rows = await queryDatabase(page, `SELECT * FROM ${table}`);
    expect(rows, `rows of ${table}`).toHaveLength(storedLabels.length);
  }
}

test(`${KILL_COUNT} kills during saves leave no lost or partial write`, async () => {
  test.setTimeout(KILL_COUNT * 60_000);
  const confirmedLabels: string[] = [];
  const killLog = [];
  let app = await launchBrowser();
  await app.loadPage();

  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber++) {
    await fillQuickLog(app, `Measured ${killNumber}`);
    const saveDurationMs = await measureSave(app);
    confirmedLabels.push(`Measured ${killNumber}`);

    await fillQuickLog(app, `Interrupted ${killNumber}`);
    const delayMs = Math.round(Math.random() * MAX_KILL_DELAY_IN_SAVE_DURATIONS * saveDurationMs);
    const wasConfirmed = await killDuringSave(app, delayMs);
    if (wasConfirmed) confirmedLabels.push(`Interrupted ${killNumber}`);

    app = await launchBrowser();
    killLog.push({ delayMs, wasConfirmed, wasInTransaction: await hasRollbackJournal(app) });
    // Opening the journal makes SQLite roll back an interrupted transaction.
    await app.loadPage();
    await app.waitForLog();
    await expectConsistentDatabase(app, confirmedLabels);
  }

  await app.page.context().close();
  console.table(killLog);
});
