import type { Page } from '@playwright/test';

import type { Account } from '../../dev/devServerClient';
import { expect, test } from '../support/fixtures';
import { createInvoiceBatch, voidInvoiceBatch } from '../support/invoicing';
import { pullReports, pushReport, readDownload, signInToOffice } from '../support/office';

// The sample data has no report this old.
const MARCH_PATH = '/invoicing?from=2025-03-01&to=2025-03-31';
const APRIL_PATH = '/invoicing?from=2025-04-01&to=2025-04-30';

/** Pushes a March report that refills VM-0142 with `quantity` sour cherry gums. */
async function pushRefill(
  page: Page,
  author: Account,
  quantity: number,
  correctsReportId?: string,
) {
  const reports = await pullReports(page, author);
  const template = reports.find(({ restockLines }) => restockLines[0]?.batch === 'L2291')!;
  return pushReport(page, author, template, {
    sealedAt: '2025-03-12T10:00:00.000Z',
    restockLines: [{ ...template.restockLines[0]!, quantity }],
    correctsReportId: correctsReportId ?? null,
  });
}

function getGoodsRows(page: Page) {
  return page.getByRole('table', { name: 'Filled goods' }).locator('tbody tr');
}

async function downloadLines(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Download' }).click();
  const file = await readDownload(page.getByRole('menuitem', { name: 'Invoice lines (CSV)' }));
  return file.toString();
}

test('a batch has the sum of its reports', async ({ page, devServer, organization: { admin } }) => {
  await pushRefill(page, admin, 24);
  await pushRefill(page, admin, 18);
  await signInToOffice(page, devServer, admin, MARCH_PATH);

  await createInvoiceBatch(page);

  await expect(getGoodsRows(page)).toHaveText([/Sour cherry gums.*42 pieces/]);
  expect(await downloadLines(page)).toContain(
    'Harbor Logistics,HL-20417,Charge,Goods,00417,Sour cherry gums,42,piece,2',
  );
});

test('an invoiced report links to its batch', async ({
  page,
  devServer,
  organization: { admin },
}) => {
  await pushRefill(page, admin, 24);
  await signInToOffice(page, devServer, admin, MARCH_PATH);
  await createInvoiceBatch(page);

  await page.getByRole('tab', { name: /^Supporting reports/ }).click();
  await page.getByRole('table', { name: 'Supporting reports' }).getByRole('link').click();
  await page.getByRole('link', { name: 'Batch 1' }).click();

  await expect(page.getByRole('heading', { name: 'Batch 1' })).toBeVisible();
});

test('the next month reverses a corrected report', async ({
  page,
  devServer,
  organization: { admin },
}) => {
  const originalId = await pushRefill(page, admin, 24);
  await signInToOffice(page, devServer, admin, MARCH_PATH);
  await createInvoiceBatch(page);

  await pushRefill(page, admin, 30, originalId);
  await page.goto(`/office${APRIL_PATH}`);

  await expect(getGoodsRows(page)).toHaveText([/30 pieces/, /Reversal.*−24 pieces/]);
});

test('a voided batch frees its reports', async ({ page, devServer, organization: { admin } }) => {
  await pushRefill(page, admin, 24);
  await signInToOffice(page, devServer, admin, MARCH_PATH);
  await createInvoiceBatch(page);

  await voidInvoiceBatch(page);
  await page.getByText('Batch 1 is voided.').waitFor();
  await page.goto(`/office${MARCH_PATH}`);

  await expect(getGoodsRows(page)).toHaveText([/24 pieces/]);
});

test('the period extends to reports that were never invoiced', async ({
  page,
  devServer,
  organization: { admin },
}) => {
  await pushRefill(page, admin, 24);
  await signInToOffice(page, devServer, admin, APRIL_PATH);

  await page.getByRole('button', { name: 'Extend the period' }).click();

  await expect(getGoodsRows(page)).toHaveText([/24 pieces/]);
});
