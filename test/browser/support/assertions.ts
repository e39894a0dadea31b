import { expect, type Locator } from '@playwright/test';

export async function expectVisible(...locators: Locator[]): Promise<void> {
  for (const locator of locators) await expect(locator).toBeVisible();
}

/** Asserts that `locator` matches exactly one element for each of `expectedNames`, in order. */
export async function expectAccessibleNames(
  locator: Locator,
  expectedNames: (string | RegExp)[],
): Promise<void> {
  await expect(locator).toHaveCount(expectedNames.length);
  for (const [index, name] of expectedNames.entries()) {
    await expect(locator.nth(index)).toHaveAccessibleName(name);
  }
}
