import type { Page, Route } from '@playwright/test';

import type { components } from '../../../src/api/schema.gen';
import { pullCatalog, pushCustomerEdit } from '../../support/administration';
import { expect, saveScreenshot, test } from '../../support/fixtures';
import { getButton, setOffline, signInAndSync } from '../../support/phone';
import {
  captureScreen,
  goBack,
  scrollToTopOf,
  waitForSealedToastToHide,
} from '../../support/phoneScreens';
import { openTab, SAMPLE_MACHINE_CODE, sealReport, startReport } from '../../support/reportFlow';

const DAY_MS = 24 * 60 * 60 * 1000;

function replyWithJson(route: Route, status: number, json: object) {
  return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

function refuseReports(route: Route) {
  const { reports = [] }: { reports?: components['schemas']['ReportRow'][] } = route
    .request()
    .postDataJSON();
  const refusal = { entity: 'report', status: 424, code: 'missing_reference' };
  const results = reports.map(({ content }) => ({ ...refusal, id: content.id }));
  return replyWithJson(route, 200, { results });
}

/** Replaces the call through which the browser build of expo-sqlite sends every statement. */
async function replaceDatabaseCalls(page: Page, functionSource: string) {
  await page.evaluate(`void (Worker.prototype.postMessage = ${functionSource})`);
}

test('Home, Reports, Sync and Settings', async ({ page, devServer, organization }) => {
  await signInAndSync(page, organization.technicians[0].user.email);
  await captureScreen(page, 'home', 'Up to date');
  await getButton(page, 'All my reports').click();
  await captureScreen(page, 'reports', 'Synced');
  await goBack(page);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings', 'Everything is synced');
  await getButton(page, /Everything is synced/).click();
  await captureScreen(page, 'sync-up-to-date', 'Nothing is waiting');
  await goBack(page);
  await goBack(page);

  await setOffline(page, true);
  await sealReport(page);
  await waitForSealedToastToHide(page);
  await startReport(page);
  await page.getByRole('checkbox', { name: 'Cleaning' }).click();
  await goBack(page);
  await captureScreen(page, 'machine-open-draft', 'Continue draft');
  await goBack(page);
  await scrollToTopOf(getButton(page, 'Scan a machine'));
  await captureScreen(page, 'home-pending', '1 pending');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out', 'Sign out of this phone?');
  await getButton(page, 'Stay signed in').click();
  await goBack(page);
  await getButton(page, /^Sync status/).click();
  await captureScreen(page, 'sync-offline', 'Waiting');

  let releaseUploads = () => {};
  const uploadRelease = new Promise<void>((resolve) => (releaseUploads = resolve));
  await page.route('**/media/*', (route) => uploadRelease.then(() => route.continue()));
  await setOffline(page, false);
  await captureScreen(page, 'sync-uploading', '1 of 3 sent');
  releaseUploads();
  await page.getByText('Nothing is waiting').waitFor();
  await goBack(page);

  await page.route('**/sync/push', refuseReports);
  const { machines } = await pullCatalog(page, organization.admin);
  const otherMachine = machines.find(({ qrCode }) => qrCode !== SAMPLE_MACHINE_CODE);
  await sealReport(page, { machineCode: otherMachine?.qrCode, tasks: ['Cleaning'] });
  await waitForSealedToastToHide(page);
  await captureScreen(page, 'home-not-sent', 'Not sent');
  await getButton(page, /^Sync status/).click();
  await captureScreen(page, 'sync-failed', 'Retry');
  await page.route('**/sync/push', (route) => route.abort());
  await getButton(page, /^Retry/).click();
  await captureScreen(page, 'sync-unreachable', "Can't reach the server");

  await devServer.setSubscription(organization.orgId, null);
  await captureScreen(page, 'sync-paused', 'Sync is paused');
  await goBack(page);
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.reload();
  await captureScreen(page, 'home-new-day', 'Cloud sync is paused');
  await scrollToTopOf(page.getByRole('heading', { name: 'From earlier days' }));
  await saveScreenshot(page, 'home-earlier-days');

  await page.route('**/entitlement', (route) =>
    replyWithJson(route, 401, { code: 'unauthenticated', message: 'The session has ended' }),
  );
  await page.reload();
  await getButton(page, /^Sync status/).click();
  await captureScreen(page, 'sync-session-expired', 'Sign in to sync');
});

test('failures', async ({ page, devServer }) => {
  const organization = await devServer.createOrganization({ data: 'empty' });
  await signInAndSync(page, organization.technicians[0].user.email);
  await openTab(page, 'Machines');
  await captureScreen(page, 'machines-empty-technician', 'No machines yet');

  await replaceDatabaseCalls(page, '() => { throw new Error("The database is unreadable") }');
  await openTab(page, 'Customers');
  await captureScreen(page, 'list-read-error', "Couldn't load this");
  await replaceDatabaseCalls(page, '() => {}');
  await openTab(page, 'Articles');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await saveScreenshot(page, 'list-loading');

  await page.reload();
  await getButton(page, 'Settings').waitFor();
  // Settings formats the time of the last sync while it renders.
  await page.evaluate('void (Date.prototype.getMinutes = () => { throw new Error("Crash") })');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'recovery-crash', 'Something went wrong');

  await page.addInitScript('delete window.Worker');
  await page.reload();
  await captureScreen(page, 'recovery-database', "Can't open your data");
});

test('a record or a role that changes while its screen is open', async ({ page, devServer }) => {
  const { admin, owner } = await devServer.createOrganization({ data: 'empty' });
  await signInAndSync(page, admin.user.email);
  await openTab(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Riverside Gym');
  await getButton(page, 'Save customer').click();
  await captureScreen(page, 'customer-saved', 'No machines here');
  await expect.poll(async () => (await pullCatalog(page, owner)).customers).toHaveLength(1);
  await pushCustomerEdit(page, owner, 'Riverside Gym', { deletedAt: new Date().toISOString() });
  await expect(page.getByText('Customer saved')).not.toBeInViewport();
  await captureScreen(page, 'customer-not-found', 'Customer not found');

  await page.reload();
  await openTab(page, 'Articles');
  await getButton(page, 'Add article').click();
  await page.route('**/auth/me', (route) =>
    replyWithJson(route, 200, { ...admin.user, role: 'technician' }),
  );
  await setOffline(page, true);
  await setOffline(page, false);
  await captureScreen(page, 'form-no-permission', 'Only admins change articles');

  await page.unroute('**/auth/me');
  await setOffline(page, true);
  await setOffline(page, false);
  await page.getByRole('textbox', { name: 'Name' }).fill('Mint drops');
  await replaceDatabaseCalls(page, '() => { throw new Error("The disk is full") }');
  await getButton(page, 'Save article').click();
  await captureScreen(page, 'form-not-saved', /free storage/);
});
