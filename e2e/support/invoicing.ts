import type { Page } from '@playwright/test';

/** Confirms a batch for everything that the Invoicing page shows, and waits for the batch's page. */
export async function createInvoiceBatch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Invoice all' }).click();
  await page.getByRole('button', { name: 'Create batch' }).click();
  await page.getByRole('heading', { name: /^Batch \d+$/ }).waitFor();
}

export async function voidInvoiceBatch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByRole('button', { name: 'Void batch' }).click();
}
