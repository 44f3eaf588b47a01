import { expect, test } from '../support/fixtures';
import { readDownload, signInToOffice } from '../support/office';

test('sign-in leads to the page that was asked for', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });

  await signInToOffice(page, devServer, admin, '/links');

  await expect(page.getByRole('heading', { name: 'Shared links' })).toBeVisible();
});

test('sign-out returns to sign-in', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin);

  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('an ended session asks for sign-in at the next request', async ({ page, devServer }) => {
  const { admin, orgId } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin);
  await page.getByText('Get ready for the first visit').waitFor();

  await page.context().clearCookies();
  // This change makes the page refetch.
  await devServer.setSubscription(orgId, '2099-01-01T00:00:00Z');

  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('all data can be downloaded after the subscription ends', async ({ page, devServer }) => {
  const { admin, orgId } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin);

  await devServer.setSubscription(orgId, null);
  const archive = await readDownload(page.getByRole('link', { name: 'Download all data' }));

  expect(archive.subarray(0, 2).toString()).toBe('PK');
});

test('the office opens by itself after a renewal', async ({ page, devServer }) => {
  const { admin, orgId } = await devServer.createOrganization({ data: 'empty', expiresAt: null });
  await signInToOffice(page, devServer, admin);
  await page.getByText('Not subscribed').waitFor();

  await devServer.setSubscription(orgId, '2099-01-01T00:00:00Z');

  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
});
