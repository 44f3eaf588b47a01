import { expect, saveScreenshot, test } from '../../support/fixtures';
import { signInToOffice } from '../../support/office';

test('sign-in', async ({ page }) => {
  await page.goto('/office/');
  await page.getByLabel('Work email').fill('owner@');
  await saveScreenshot(page, 'sign-in-email');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Enter a valid email address').waitFor();
  await saveScreenshot(page, 'sign-in-email-invalid');

  await page.getByLabel('Work email').fill(`nobody.${Date.now()}@example.com`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('123456');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('That code is wrong or has expired.').waitFor();
  await saveScreenshot(page, 'sign-in-code-wrong');

  await page.route('**/api/office/session', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveScreenshot(page, 'server-unreachable');
});

test('new organization', async ({ page, devServer }) => {
  const { orgId, admin } = await devServer.createOrganization({ data: 'empty', expiresAt: null });
  await signInToOffice(page, devServer, admin);
  await page.getByText('Not subscribed').waitFor();
  await saveScreenshot(page, 'subscription-never');

  await devServer.setSubscription(orgId, '2099-01-01T00:00:00Z');
  await page.getByText('Get ready for the first visit').waitFor();
  await saveScreenshot(page, 'reports-setup');
  await page.getByRole('link', { name: 'Shared links' }).click();
  await page.getByText('Nothing shared yet').waitFor();
  await page.getByRole('button', { name: /^Account/ }).click();
  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');
  await saveScreenshot(page, 'links-empty-account-menu');

  await page.goto('/office/unknown');
  await page.getByRole('heading', { name: 'Page not found' }).waitFor();
  await saveScreenshot(page, 'page-not-found');

  await devServer.setSubscription(orgId, null);
  await page.getByText('Your subscription has expired').waitFor();
  await saveScreenshot(page, 'subscription-expired');
});
