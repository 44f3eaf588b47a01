import { expect, test } from '../support/fixtures';
import {
  getReportRows,
  pullReports,
  pushReport,
  readDownload,
  signInToOffice,
} from '../support/office';

test.beforeEach(({ page, devServer, organization }) =>
  signInToOffice(page, devServer, organization.admin, '/insights'),
);

test("a worker's bar leads to as many reports as it shows", async ({ page }) => {
  const bar = page.getByRole('link', { name: /^Relief Technician/ });
  const visitCount = Number((await bar.innerText()).match(/(\d+) visits/)?.[1]);

  await bar.click();

  await expect(getReportRows(page)).toHaveCount(visitCount);
});

test("today's column leads to today's reports", async ({ page }) => {
  await page.locator('.recharts-bar-rectangle path').last().click();

  await expect(page.getByRole('button', { name: 'Period: Today' })).toBeVisible();
  await expect(getReportRows(page)).toHaveCount(3);
});

test('the restock chart shows one unit at a time', async ({ page }) => {
  const chart = page.getByRole('region', { name: 'Restocked goods' });

  await chart.getByText('kg', { exact: true }).click();

  await expect(chart.getByRole('listitem')).toHaveText([/\d kg$/, /\d kg$/, /\d kg$/]);
});

test('the customer filter carries over to the table and its export', async ({ page }) => {
  await page.getByRole('button', { name: /^Customer:/ }).click();
  await page.getByRole('option', { name: 'Lakeview Cinema' }).click();
  await page.getByRole('button', { name: 'Customer: Lakeview Cinema' }).waitFor();
  await page.getByRole('link', { name: 'Longest without service: table and export' }).click();
  await page.getByRole('button', { name: 'Export' }).click();

  const csv = await readDownload(page.getByRole('menuitem', { name: 'CSV' }));

  await expect(page.locator('tbody tr')).toHaveText([/VM-0205/, /VM-0203/, /VM-0204/]);
  expect(csv.toString().match(/VM-\d+/g)).toEqual(['VM-0205', 'VM-0203', 'VM-0204']);
});

test('a new report updates the charts without a reload', async ({ page, organization }) => {
  const { admin, technicians } = organization;
  const chart = page.getByRole('region', { name: 'Tasks per worker' });
  await expect(chart.getByRole('listitem')).toHaveCount(3);
  const [template] = await pullReports(page, technicians[0]);

  await pushReport(page, admin, template!);

  await expect(chart.getByRole('listitem').last()).toContainText(admin.user.displayName);
});
