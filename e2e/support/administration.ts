import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from '../../dev/devServerClient';
import type { components } from '../../src/api/schema.gen';

type Schemas = components['schemas'];

export function getRows(page: Page, tableName: string): Locator {
  return page.getByRole('table', { name: tableName }).locator('tbody tr');
}

export async function chooseRowAction(row: Locator, action: string): Promise<void> {
  await row.getByRole('button', { name: /^Actions for/ }).click();
  await row.page().getByRole('menuitem', { name: action, exact: true }).click();
}

/** Returns the customers, machines and articles that `account`'s phone would hold. */
export async function pullCatalog(page: Page, account: Account): Promise<Schemas['PullResponse']> {
  const headers = { Authorization: `Bearer ${account.token}` };
  return (await page.request.get('/sync/pull', { headers })).json();
}

/** Edits the customer `name` as `account`'s phone would. */
export async function pushCustomerEdit(
  page: Page,
  account: Account,
  name: string,
  changes: Partial<Schemas['CustomerInput']>,
): Promise<void> {
  const { customers } = await pullCatalog(page, account);
  const customer = customers.find((row) => row.name === name);
  const response = await page.request.post('/sync/push', {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { customers: [{ ...customer, ...changes, updatedAt: new Date().toISOString() }] },
  });
  expect(await response.json()).toMatchObject({ results: [{ code: 'applied' }] });
}

/** Removes one photo of the organization from the test server's media directory. */
export async function removeStoredPhoto(orgId: string): Promise<void> {
  const directory = path.join(String(process.env.TEST_MEDIA_DIRECTORY), orgId);
  const fileNames = await readdir(directory, { recursive: true });
  await rm(path.join(directory, String(fileNames.find((name) => name.endsWith('.jpg')))));
}
