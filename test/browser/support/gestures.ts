import type { Locator } from '@playwright/test';

declare global {
  /** When true, `installTapTimestamps` stamps the next click as the second tap of a double tap. */
  var isSecondTap: boolean | undefined;
}

/**
 * Init script. The app detects a double tap from `Event.timeStamp`, so real timestamps would make
 * the result depend on the machine's speed. This replaces them with fixed intervals.
 */
export function installTapTimestamps(): void {
  const SEPARATE_TAP_INTERVAL_MS = 1000;
  const DOUBLE_TAP_INTERVAL_MS = 150;
  let timestamp = 0;

  function stampEvent(event: Event): void {
    if (event.type === 'mousedown') {
      timestamp += globalThis.isSecondTap ? DOUBLE_TAP_INTERVAL_MS : SEPARATE_TAP_INTERVAL_MS;
    }
    Object.defineProperty(event, 'timeStamp', { value: timestamp });
  }

  for (const eventType of ['mousedown', 'mouseup', 'click']) {
    window.addEventListener(eventType, stampEvent, { capture: true });
  }
}

/** Scrolls `locator` into view, waits until it stops moving, and returns its bounding box. */
async function getStableBox(locator: Locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

/**
 * Taps the centre of `control` twice. The second tap hits whatever is at those coordinates once
 * `waitBetweenTaps` has resolved.
 */
export async function doubleTap(
  control: Locator,
  waitBetweenTaps?: () => Promise<void>,
): Promise<void> {
  const page = control.page();
  const { x, y, width, height } = await getStableBox(control);
  const clickCentre = () => page.mouse.click(x + width / 2, y + height / 2);

  await clickCentre();
  await waitBetweenTaps?.();
  await page.evaluate(() => (globalThis.isSecondTap = true));
  await clickCentre();
  await page.evaluate(() => (globalThis.isSecondTap = false));
}

/** Activates `control` twice in one task, so the second press arrives while a write is pending. */
export async function pressTwiceSynchronously(control: Locator): Promise<void> {
  await control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  const { x, y, width, height } = await getStableBox(row);
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 12 });
  await mouse.up();
}
