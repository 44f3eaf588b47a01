import { expect, test } from '../support/fixtures';
import { createShareLink, getReportRows, signInToOffice } from '../support/office';

test.beforeEach(async ({ page, devServer, organization }) => {
  await signInToOffice(page, devServer, organization.admin);
  await getReportRows(page).first().waitFor();
});

test('a filter chosen by keyboard survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: /^Machine:/ }).press('Enter');
  await page.getByLabel('Search options').fill('vm-0142');
  await expect(page.getByRole('option')).toHaveCount(1);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.waitForURL(/machineId=/);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Machine: VM-0142' })).toBeVisible();
  await expect(getReportRows(page).first()).toContainText('VM-0142');
  await expect(getReportRows(page).filter({ hasNotText: 'VM-0142' })).toHaveCount(0);
});

test('the way back from a report keeps the search', async ({ page }) => {
  await page.getByRole('searchbox').fill('l2291');
  await page.waitForURL(/text=l2291/);
  await expect(page.getByRole('table', { name: 'Reports' })).toHaveAttribute('aria-busy', 'false');
  await getReportRows(page).first().getByRole('link').press('Enter');
  await page.getByRole('cell', { name: 'L2291' }).first().waitFor();

  await page.getByRole('link', { name: 'Back to reports' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('l2291');
});

test('the next page continues the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByRole('navigation', { name: 'Pages' })).toContainText(/26–50 of \d+/);
});

test('an invalid filter is named', async ({ page }) => {
  await page.goto('/office/reports?customerId=7');

  await expect(page.getByText('Customer: Input should be a valid UUID')).toBeVisible();
});

test('the secret of a link is in no request URL', async ({ page }) => {
  const link = new URL(await createShareLink(page));
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url().split('#')[0]!));

  await page.goto(link.href);
  await getReportRows(page).first().click();
  await page.getByRole('img', { name: "Customer's signature" }).waitFor();

  expect(requestUrls.join()).toContain('/api/shared/');
  expect(requestUrls.join()).not.toContain(link.hash.slice(1));
});

test('every section and a dialog run under the content security policy', async ({ page }) => {
  const violations: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });

  await page.reload();
  await createShareLink(page);
  for (const link of await page
    .getByRole('navigation', { name: 'Sections' })
    .getByRole('link')
    .all()) {
    await link.click();
    await page.getByRole('heading', { level: 1, name: await link.innerText() }).waitFor();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  }

  expect(violations).toEqual([]);
});
