import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { installTapTimestamps } from './gestures';

export { expect };

/** Adds the `app` fixture, which fails its test on any console error or uncaught error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ context, page }, provideFixture) => {
    const app = new AppDriver(page);
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error())));
    context.on('console', (message) => {
      const isExpected = app.expectsJournalError && message.text().startsWith('JournalError: ');
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    await context.addInitScript(installTapTimestamps);

    await provideFixture(app);
    expect(errors, 'console errors and uncaught errors').toEqual([]);
  },
});
