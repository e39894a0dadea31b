import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import {
  buildAttackOnDay,
  buildOngoingAttack,
  createRange,
  getTimeHoursAgo,
} from './support/builders';
import { expect, test } from './support/fixtures';
import { measureMeanLuminance } from './support/pageMeasurements';

declare global {
  var renderedBackgrounds: Set<string>;
}

const BACKGROUNDS = { Dark: 'rgb(13, 15, 26)', Dim: 'rgb(0, 0, 0)', Light: 'rgb(245, 245, 247)' };

async function expectTheme(app: AppDriver, theme: keyof typeof BACKGROUNDS): Promise<void> {
  await expect(app.getByRole('main')).toHaveCSS('background-color', BACKGROUNDS[theme]);
}

/** Init script. Records every background colour that the screen has after a DOM mutation. */
function recordBackgrounds(): void {
  globalThis.renderedBackgrounds = new Set();
  new MutationObserver(() => {
    const screen = document.querySelector('[role=main]');
    if (screen) globalThis.renderedBackgrounds.add(getComputedStyle(screen).backgroundColor);
  }).observe(document, { attributes: true, childList: true, subtree: true });
}

test('the default theme is Dark, even on a device in light mode', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.openJournal();
  await expectTheme(app, 'Dark');
});

test("System follows the device's colour scheme", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.openJournal();
  await app.selectAppearance('System');
  await expectTheme(app, 'Light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme(app, 'Dark');
});

test('a launch renders the saved theme and no other', async ({ app, page }) => {
  await app.openJournal();
  await app.selectAppearance('Dim');

  await page.addInitScript(recordBackgrounds);
  await page.reload();
  await app.waitForLog();
  expect(await page.evaluate(() => [...globalThis.renderedBackgrounds])).toEqual([BACKGROUNDS.Dim]);
});

test('switching Dim off restores the previous theme, even after a reload', async ({
  app,
  page,
}) => {
  const dimSwitch = app.getByRole('switch', 'Dim screen');
  await app.openJournal();
  await app.selectAppearance('Light');
  await app.openTab('Log');
  await dimSwitch.click();
  await expectTheme(app, 'Dim');

  await page.reload();
  await dimSwitch.click();
  await expectTheme(app, 'Light');
});

test.describe('the mean relative luminance in Dim is at most 0.013', () => {
  async function expectLuminanceWithinLimit(page: Page): Promise<void> {
    const screenshot = new Uint8Array(await page.screenshot());
    const luminance = await page.evaluate(measureMeanLuminance, screenshot);
    test.info().annotations.push({ type: 'luminance', description: luminance.toFixed(4) });
    expect(luminance, 'a blank screenshot measures 0').toBeGreaterThan(0);
    expect(luminance).toBeLessThanOrEqual(0.013);
  }

  test.beforeEach(async ({ app }) => {
    const triggers = ['Stress', 'Sleep loss', 'Bright light'];
    const treatments = [{ name: 'Sumatriptan', dose: '50 mg', takenAt: getTimeHoursAgo(1) }];
    await app.openJournal([
      ...createRange(1, 10).map((day) => buildAttackOnDay(day, { severity: day, triggers })),
      buildOngoingAttack(2, { severity: 7, triggers, treatments }),
    ]);
    await app.getByRole('switch', 'Dim screen').click();
    await expectTheme(app, 'Dim');
  });

  test('on a Log with an ongoing attack and a full list', async ({ page }) => {
    await expectLuminanceWithinLimit(page);
  });

  test('on Quick log with selected chips', async ({ app, page }) => {
    await app.tapButtons('Log attack', 'End and continue');
    await app.getCheckbox('Left').click();
    await app.getCheckbox('Stress').click();
    await expectLuminanceWithinLimit(page);
  });
});
