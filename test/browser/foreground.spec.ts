import type { CDPSession, Page } from '@playwright/test';
import { expectVisible } from './support/assertions';
import { buildAttack, buildOngoingAttack } from './support/builders';
import { queryDatabase } from './support/databaseFile';
import { expect, test } from './support/fixtures';

async function setVisibilityState(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('a running duration updates on return to the foreground', async ({ app, page }) => {
  await app.openJournal([buildOngoingAttack(1)]);
  await setVisibilityState(page, 'hidden');
  await page.clock.setFixedTime('2026-06-17T15:00:00Z');
  await setVisibilityState(page, 'visible');
  await app.expectRowNames('Severity 5, Today, 11:00, Ongoing, 4:00');
});

test.describe('after the time zone changes from UTC to Asia/Tokyo in the background,', () => {
  const START = '2026-05-31T20:00:00Z';
  const END = '2026-05-31T22:00:00Z';
  let cdpSession: CDPSession;

  // Chromium accepts a time zone override from one session only, so Playwright's is disabled.
  test.use({ timezoneId: '' });

  test.beforeEach(async ({ app, context, page }) => {
    cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
    await app.openJournal([buildAttack(START, { end: END })]);
    await app.expectRowNames('Severity 5, Sun 31 May, 20:00, 2:00');
  });

  async function changeZoneInBackground(page: Page): Promise<void> {
    await setVisibilityState(page, 'hidden');
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await setVisibilityState(page, 'visible');
  }

  test('times and months use the new zone', async ({ app, page }) => {
    // The app reloads itself to apply the zone.
    await Promise.all([page.waitForEvent('load'), changeZoneInBackground(page)]);
    await app.expectRowNames('Severity 5, Mon 1 Jun, 05:00, 2:00');
    await app.openTab('Patterns');
    await expectVisible(app.getHeading('June 2026'), app.getFigure('Attacks: 1'));
  });

  test('an open form saves its text and its original instants', async ({ app, page }) => {
    await app.openEditForm();
    await app.getTextbox('Notes').fill('Typed before the flight');
    await changeZoneInBackground(page);
    await expect(app.getButton('Start')).toHaveAccessibleDescription('Mon 1 Jun · 05:00');
    await app.tapButtons('Save');

    // The app reloads once the form has closed, which can interrupt a query.
    const sql = 'SELECT start_at, end_at, notes FROM attacks JOIN notes USING (notes_id)';
    const expectedRow = [Date.parse(START), Date.parse(END), 'Typed before the flight'];
    await expect(async () => {
      expect(await queryDatabase(page, sql)).toEqual([expectedRow]);
    }).toPass();
  });
});
