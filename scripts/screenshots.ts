import { chromium, type Page } from '@playwright/test';
import { CHROMIUM_ARGS, chromiumPath } from './chromium';
import { serveDirectory } from './staticServer';

const OUTPUT_DIRECTORY = 'docs/screenshots';

/** The sample journal ends at the current time, so a fixed time makes the output reproducible. */
const FIXED_TIME = '2027-01-28T16:20:00Z';

/** Exceeds the app's double-tap interval and the time that charts take to measure and render. */
const RENDER_DELAY_MS = 500;

type Role = Parameters<Page['getByRole']>[0];

async function tapControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
  await page.waitForTimeout(RENDER_DELAY_MS);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
}

async function captureScreens(page: Page): Promise<void> {
  await tapControl(page, 'Patterns', 'tab');
  await page.getByText('Attacks per day').waitFor();
  await tapControl(page, 'Previous month');
  await tapControl(page, 'Previous month');
  await saveScreenshot(page, 'patterns.png');

  await tapControl(page, 'Visit summary');
  await tapControl(page, '6 months', 'radio');
  await saveScreenshot(page, 'visit-summary.png');
  await tapControl(page, 'Back');

  await tapControl(page, 'Log', 'tab');
  await saveScreenshot(page, 'log.png');

  await tapControl(page, 'End now');
  await tapControl(page, 'Dim screen', 'switch');
  await tapControl(page, 'Log attack');
  await tapControl(page, 'Left', 'checkbox');
  await tapControl(page, 'Sleep loss', 'checkbox');
  await saveScreenshot(page, 'quick-log-dim.png');
}

async function main(): Promise<void> {
  const baseUrl = await serveDirectory('dev/dist');
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: CHROMIUM_ARGS });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  await page.clock.setFixedTime(FIXED_TIME);
  await page.goto(`${baseUrl}?journal=sample`);
  await captureScreens(page);
  await browser.close();
}

void main();
