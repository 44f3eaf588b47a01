import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import type { FakeOutcome } from '../../../dev/subscription/fakeStore';
import { expect, test } from '../../support/fixtures';
import { configureStore, getButton, setOffline, signIn, signInAndSync } from '../../support/phone';
import { captureScreen, goBack, waitForSealedToastToHide } from '../../support/phoneScreens';
import { sealReport } from '../../support/reportFlow';

function capture(page: Page, name: string, expectedText: string | RegExp) {
  return captureScreen(page, `subscription-${name}`, expectedText);
}

async function waitForToastToHide(page: Page, text: string) {
  await expect(page.getByText(text)).not.toBeInViewport();
}

async function purchaseWithOutcome(page: Page, nextOutcome: FakeOutcome) {
  await configureStore(page, { nextOutcome });
  await getButton(page, 'Renew subscription').click();
}

test('owner', async ({ page, devServer, organization }) => {
  await signInAndSync(page, organization.owner.user.email);
  await devServer.setSubscription(organization.orgId, addDays(new Date(), 3).toISOString());
  await capture(page, 'home-expiring', 'Subscription ends in 3 days');
  await getButton(page, /Subscription ends/).click();
  await capture(page, 'expiring', '3 days left');
  await goBack(page);

  await devServer.setSubscription(organization.orgId, null);
  await page.getByText('Cloud sync is paused').waitFor();
  await sealReport(page, { tasks: ['Cleaning'], photoCount: 1 });
  await waitForSealedToastToHide(page);
  await capture(page, 'home-paused', /1 report is safe/);
  await getButton(page, /Cloud sync is paused/).click();
  await capture(page, 'expired', '1 report is waiting on this phone');

  await purchaseWithOutcome(page, 'cancelled');
  await capture(page, 'cancelled', 'Purchase cancelled');
  await purchaseWithOutcome(page, 'failed');
  await capture(page, 'failed', "The payment didn't go through");
  await getButton(page, 'Restore purchase').click();
  await capture(page, 'nothing-to-restore', 'Nothing to restore');
  await purchaseWithOutcome(page, 'unavailable');
  await capture(page, 'unavailable', 'Buy from your provider');
  await getButton(page, 'Close').click();
  await setOffline(page, true);
  await purchaseWithOutcome(page, 'success');
  await capture(page, 'offline', "Can't reach server, try again");
  await setOffline(page, false);
  await purchaseWithOutcome(page, 'pending');
  await capture(page, 'pending', 'Awaiting approval');
  await getButton(page, 'Privacy policy').scrollIntoViewIfNeeded();
  await capture(page, 'details', 'Always free');
  await getButton(page, 'Continue without cloud').click();
  await capture(page, 'home-pending', /Your purchase is waiting for approval\./);

  // Unanswered uploads keep the backlog on screen.
  await page.route('**/media/*.jpg', () => {});
  await getButton(page, /Cloud sync is paused/).click();
  await configureStore(page, { nextOutcome: 'success' });
  await getButton(page, 'Check again').click();
  await expect(page.getByText('Vendseal Cloud is active')).toBeInViewport({ ratio: 1 });
  await capture(page, 'success', 'Uploading your work');
  await waitForToastToHide(page, 'Vendseal Cloud is active');
  await capture(page, 'home-draining', 'Uploading your work');

  await getButton(page, 'Settings').click();
  await getButton(page, /Subscription/).click();
  await capture(page, 'active', 'Extend subscription');
});

test('new organization', async ({ page, devServer }) => {
  const { owner } = await devServer.createOrganization({ data: 'empty', expiresAt: null });
  await signIn(page, owner.user.email);
  await capture(page, 'never-subscribed', 'Not subscribed');
  await getButton(page, 'Continue without cloud').click();
  await capture(page, 'home-off', 'Cloud sync is off');

  await getButton(page, /Cloud sync is off/).click();
  await configureStore(page, { delayMs: 600_000 });
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Restore purchase')).toBeDisabled();
  await capture(page, 'purchasing', 'Not subscribed');
});

test('technician', async ({ page, devServer, organization }) => {
  await devServer.setSubscription(organization.orgId, null);
  await signIn(page, organization.technicians[0].user.email);
  await capture(page, 'technician', 'Ask the owner to renew');
  await getButton(page, 'Check again').click();
  await capture(page, 'technician-checked', 'Not active yet');
  await getButton(page, 'Continue without cloud').click();
  await capture(page, 'home-new-phone', 'This phone has no team data yet');
});

test('unreachable server', async ({ page, organization }) => {
  await page.route(/\/(entitlement|sync\/)/, (route) => route.abort());
  await signIn(page, organization.technicians[0].user.email);
  await capture(page, 'home-unreachable', /as soon as the server can be reached/);
  await getButton(page, 'Settings').click();
  await getButton(page, /Subscription/).click();
  await capture(page, 'unknown', 'Subscription not checked yet');
});
