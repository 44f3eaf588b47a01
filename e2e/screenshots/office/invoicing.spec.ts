import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from '../../../dev/devServerClient';
import { expect, saveScreenshot, test } from '../../support/fixtures';
import { createInvoiceBatch, voidInvoiceBatch } from '../../support/invoicing';
import { pullReports, pushReport, signInToOffice } from '../../support/office';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Pushes a correction of a report from last month, and a late report for last month. */
async function pushAdjustments(page: Page, technician: Account) {
  const lastMonth = new Date();
  lastMonth.setUTCDate(0);
  const month = lastMonth.toISOString().slice(0, 7);
  const reports = await pullReports(page, technician);
  const billed = reports.find(
    ({ sealedAt, restockLines }) =>
      sealedAt > `${month}-02` && sealedAt < `${month}-32` && restockLines.length > 0,
  )!;
  const other = reports.find(({ customerId }) => customerId !== billed.customerId)!;
  await pushReport(page, technician, billed, { correctsReportId: billed.id });
  await pushReport(page, technician, other, { sealedAt: billed.sealedAt });
}

test('invoicing', async ({ page, devServer, organization }) => {
  const goods = page.getByRole('table', { name: 'Filled goods' });
  await signInToOffice(page, devServer, organization.admin, '/invoicing');
  await goods.waitFor();
  await saveScreenshot(page, 'invoicing', true);
  await page.getByRole('button', { name: 'Invoice this customer' }).click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'invoicing-confirm');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await createInvoiceBatch(page);
  const firstBatchUrl = page.url();
  await goods.waitFor();
  await page.getByRole('button', { name: 'Download' }).click();
  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');
  await saveScreenshot(page, 'invoicing-batch');
  await page.goto('/office/invoicing');
  await page.getByText('Nothing to invoice in this period').waitFor();
  await saveScreenshot(page, 'invoicing-done');

  await pushAdjustments(page, organization.technicians[0]);
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('button', { name: 'This month' }).click();
  await page.getByRole('button', { name: '1 reversal' }).click();
  await goods.getByText('Reversal').first().waitFor();
  await saveScreenshot(page, 'invoicing-reversal', true);
  await page.getByRole('tab', { name: /^Supporting reports/ }).click();
  await page.getByRole('table', { name: 'Supporting reports' }).waitFor();
  await saveScreenshot(page, 'invoicing-supporting-reports');

  await createInvoiceBatch(page);
  const secondBatchUrl = page.url();
  await page.goto(firstBatchUrl);
  await voidInvoiceBatch(page);
  await page.getByText('Void batch 2 first').waitFor();
  await saveScreenshot(page, 'invoicing-void-refused');
  await page.goto(secondBatchUrl);
  await voidInvoiceBatch(page);
  await page.getByText('This batch no longer bills its reports').waitFor();
  await saveScreenshot(page, 'invoicing-batch-voided');
  await page.getByRole('link', { name: 'Back to batches' }).click();
  await page.getByRole('table', { name: 'Invoice batches' }).waitFor();
  await saveScreenshot(page, 'invoicing-batches');
});

test('invoicing without data', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin, '/invoicing');
  await page.getByText('Invoicing starts with the first report').waitFor();
  await saveScreenshot(page, 'invoicing-setup');
  await page.goto('/office/invoicing/batches');
  await page.getByText('No batches yet').waitFor();
  await saveScreenshot(page, 'invoicing-batches-empty');
  await page.goto(`/office/invoicing/batches/${randomUUID()}`);
  await page.getByText('Batch not found').waitFor();
  await saveScreenshot(page, 'invoicing-batch-not-found');

  const invoicingRequests = /\/api\/office\/invoicing/;
  await page.route(invoicingRequests, (route) => route.abort());
  await page.goto('/office/invoicing');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveScreenshot(page, 'invoicing-error');
  await page.route(invoicingRequests, () => {});
  await page.reload();
  await page.getByRole('heading', { name: 'Invoicing' }).waitFor();
  await saveScreenshot(page, 'invoicing-loading');
});
