import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from '../../../dev/devServerClient';
import { saveScreenshot, test } from '../../support/fixtures';
import {
  createShareLink,
  getReportRows,
  pullReports,
  pushReport,
  saveWhenLoaded,
  signInToOffice,
} from '../../support/office';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Pushes a complete report and a correction of another that has every flag. */
async function pushExampleReports(page: Page, technician: Account) {
  const reports = await pullReports(page, technician);
  const template = reports.find(({ photos, restockLines }) => photos[1] && restockLines[1])!;
  const otherCustomer = reports.find(({ customerId }) => customerId !== template.customerId)!;
  const originalId = await pushReport(page, technician, template);
  const flaggedId = await pushReport(page, technician, template, {
    correctsReportId: originalId,
    customerId: otherCustomer.customerId,
    customerName: otherCustomer.customerName,
    sealedAt: '2099-03-01T09:30:00.000Z',
    photos: [{ id: randomUUID(), takenAt: template.sealedAt, sha256: '0'.repeat(64) }],
  });
  const completeId = await pushReport(page, technician, template, {
    notes: 'The coin slot sticks now and then. Bring a spare mechanism next time.',
  });
  return { originalId, flaggedId, completeId };
}

test('reports table', async ({ page, devServer, organization }) => {
  await pushExampleReports(page, organization.technicians[0]);
  await signInToOffice(page, devServer, organization.admin);
  await page.getByText('Live', { exact: true }).waitFor();
  await getReportRows(page).first().waitFor();
  await saveWhenLoaded(page, 'reports');

  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('button', { name: 'All time' }).waitFor();
  await saveWhenLoaded(page, 'reports-period');
  await page.getByRole('button', { name: 'All time' }).click();
  await page.getByRole('button', { name: /^Machine:/ }).click();
  await page.getByRole('option').nth(2).waitFor();
  await saveWhenLoaded(page, 'reports-machine-filter');
  await page.getByRole('option').nth(2).click();
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('menu').waitFor();
  await saveWhenLoaded(page, 'reports-export');
  await page.keyboard.press('Escape');

  await page.getByRole('searchbox').fill('no such batch');
  await page.getByText('Nothing matches').waitFor();
  await saveWhenLoaded(page, 'reports-no-match');
  await page.goto('/office/reports?from=2020-01-01&to=2020-01-31');
  await page.getByText('No reports in this period').waitFor();
  await saveWhenLoaded(page, 'reports-empty-period');
  await page.goto('/office/reports?from=2020-02-01&to=2020-01-01');
  await page.getByText('Check the filters').waitFor();
  await saveWhenLoaded(page, 'reports-invalid-filter');

  const reportRequests = /\/api\/office\/reports/;
  await page.route(reportRequests, (route) => route.abort());
  await page.goto('/office/reports');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveWhenLoaded(page, 'reports-error');
  await page.route(reportRequests, () => {});
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await saveScreenshot(page, 'reports-loading');
});

test('report detail', async ({ page, devServer, organization }) => {
  const ids = await pushExampleReports(page, organization.technicians[0]);
  await signInToOffice(page, devServer, organization.admin, `/reports/${ids.completeId}`);
  await page.getByText('Hash verified').waitFor();
  await saveWhenLoaded(page, 'report', true);
  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await page.getByRole('dialog').waitFor();
  await saveWhenLoaded(page, 'report-photo');

  await page.goto(`/office/reports/${ids.flaggedId}`);
  await page.getByText('1 file still uploading').waitFor();
  await saveWhenLoaded(page, 'report-flags', true);

  // No route alters a sealed report, so this state comes from an edited reply.
  await page.route(`**/api/office/reports/${ids.originalId}`, async (route) => {
    const report = await (await route.fetch()).json();
    await route.fulfill({ json: { ...report, status: { ...report.status, isHashValid: false } } });
  });
  await page.getByRole('link', { name: 'Open original' }).click();
  await page.getByText('Hash mismatch').waitFor();
  await saveWhenLoaded(page, 'report-altered');

  await page.goto(`/office/reports/${randomUUID()}`);
  await page.getByText('Report not found').waitFor();
  await saveScreenshot(page, 'report-not-found');
});

test('sharing', async ({ page, devServer, organization }) => {
  await signInToOffice(page, devServer, organization.admin);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Create link' }).waitFor();
  await saveWhenLoaded(page, 'share-form');
  await page.getByRole('button', { name: 'Create link' }).click();
  const tableUrl = await page.getByRole('textbox', { name: 'Link' }).inputValue();
  await saveScreenshot(page, 'share-created');
  await page.getByRole('button', { name: 'Done' }).click();
  await getReportRows(page).first().click();
  await page.getByText('Hash verified').waitFor();
  const reportUrl = await createShareLink(page);

  await page.goto(reportUrl);
  await page.getByText('Hash verified').waitFor();
  await saveWhenLoaded(page, 'shared-report');

  await page.goto('/office/links');
  await page.getByRole('button', { name: /^Revoke Service report/ }).click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'links-revoke');
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByText('Revoked', { exact: true }).waitFor();
  await saveScreenshot(page, 'links');

  await page.goto(reportUrl);
  await page.getByText('This link no longer works').waitFor();
  await saveScreenshot(page, 'shared-revoked');
  await page.goto(tableUrl);
  await getReportRows(page).first().waitFor();
  await saveWhenLoaded(page, 'shared-table');
  await devServer.setSubscription(organization.orgId, null);
  await page.reload();
  await page.getByText('This link is paused').waitFor();
  await saveScreenshot(page, 'shared-paused');
});
