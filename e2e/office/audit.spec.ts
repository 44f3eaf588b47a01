import { removeStoredPhoto } from '../support/administration';
import { expect, test } from '../support/fixtures';
import { readDownload, signInToOffice } from '../support/office';

test.beforeEach(async ({ page, devServer, organization }) => {
  await signInToOffice(page, devServer, organization.admin, '/audit');
});

test('untouched records verify as intact', async ({ page }) => {
  await page.getByRole('button', { name: 'Verify now' }).click();

  await expect(page.getByRole('heading', { name: 'Everything is intact' })).toBeVisible();
});

test('verification names a missing photo and its report', async ({ page, organization }) => {
  await removeStoredPhoto(organization.orgId);

  await page.getByRole('button', { name: 'Verify now' }).click();

  await expect(page.getByRole('group', { name: 'A photo is missing' })).toContainText(
    /VM-.*Open report/,
  );
});

test('an interrupted verification does not count as passed', async ({ page }) => {
  const body = `${JSON.stringify({ checked: 9, total: 9, result: null })}\n`;
  await page.route('**/audit/verification', (route) => route.fulfill({ body }));

  await page.getByRole('button', { name: 'Verify now' }).click();

  await expect(page.getByRole('heading', { name: "The verification didn't finish" })).toBeVisible();
});

test('all data downloads as a ZIP', async ({ page }) => {
  const file = await readDownload(page.getByRole('link', { name: 'Download all data' }));

  expect(file.includes('media/files-001.zip')).toBe(true);
});
