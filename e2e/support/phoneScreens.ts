import { expect, type Locator, type Page } from '@playwright/test';

import { saveScreenshot } from './fixtures';

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}

export async function scrollToTopOf(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

/** Saves a screenshot once `expectedText` is on screen and nothing is loading. */
export async function captureScreen(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await saveScreenshot(page, name);
}

/** Call it right after sealing, so that the toast covers no later screenshot. */
export async function waitForSealedToastToHide(page: Page): Promise<void> {
  await expect(page.getByText('Report sealed')).toBeInViewport();
  await expect(page.getByText('Report sealed')).not.toBeInViewport();
}
