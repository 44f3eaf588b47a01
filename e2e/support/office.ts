import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account, DevServerClient } from '../../dev/devServerClient';
import type { components } from '../../src/api/schema.gen';
import { saveScreenshot } from './fixtures';

type ReportContent = components['schemas']['ReportContent'];

/** Opens `path`, which is relative to /office, and signs in there with the emailed code. */
export async function signInToOffice(
  page: Page,
  devServer: DevServerClient,
  account: Account,
  path = '/',
): Promise<void> {
  await page.goto(`/office${path}`);
  await page.getByLabel('Work email').fill(account.user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await devServer.getLastCode(account.user.email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await codeField.waitFor({ state: 'detached' });
}

export function getReportRows(page: Page): Locator {
  return page.getByRole('table', { name: 'Reports' }).locator('tbody tr');
}

/** Clicks `trigger` and returns the content of the file that it downloads. */
export async function readDownload(trigger: Locator): Promise<Buffer> {
  const download = trigger.page().waitForEvent('download');
  await trigger.click();
  return readFile(await (await download).path());
}

/** Shares what the page shows and returns the link. */
export async function createShareLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  const url = await page.getByRole('textbox', { name: 'Link' }).inputValue();
  await page.getByRole('button', { name: 'Done' }).click();
  return url;
}

/** Returns the contents of the reports that `account`'s phone would hold. */
export async function pullReports(page: Page, account: Account): Promise<ReportContent[]> {
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await page.request.get('/sync/pull', { headers });
  const { reports }: components['schemas']['PullResponse'] = await response.json();
  return reports.map((report) => report.content);
}

/** Pushes a copy of `template` as a new report that `account` sealed just now, and returns its id. */
export async function pushReport(
  page: Page,
  account: Account,
  template: ReportContent,
  overrides: Partial<ReportContent> = {},
): Promise<string> {
  const now = new Date().toISOString();
  const content: ReportContent = {
    ...template,
    id: randomUUID(),
    technicianId: account.user.id,
    startedAt: now,
    sealedAt: now,
    correctsReportId: null,
    ...overrides,
  };
  // The package has no CommonJS entry point, which a static import would need here.
  const { default: canonicalize } = await import('canonicalize');
  const contentHash = createHash('sha256')
    .update(String(canonicalize(content)))
    .digest('hex');
  const response = await page.request.post('/sync/push', {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { reports: [{ content, contentHash }] },
  });
  expect(await response.json()).toMatchObject({ results: [{ code: 'applied' }] });
  return content.id;
}

export async function saveWhenLoaded(page: Page, name: string, isFullPage = false): Promise<void> {
  await expect(page.locator('.mantine-Skeleton-root, [aria-busy=true]')).toHaveCount(0);
  await saveScreenshot(page, name, isFullPage);
}
