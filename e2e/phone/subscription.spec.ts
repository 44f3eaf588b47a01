import { createHash } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { Account } from '../../dev/devServerClient';
import type { StoredReport } from '../../src/db/reports';
import { listFileKeys } from '../../src/domain/report';
import { expect, test } from '../support/fixtures';
import {
  configureStore,
  createPhonePage,
  getButton,
  signIn,
  signInAndSync,
} from '../support/phone';
import { sealReport } from '../support/reportFlow';

const NOTES = ['Sealed as it expired', 'Sealed while expired', 'Sealed before the renewal'];

function getAuthorization({ token }: Account) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

async function pullNewReports(request: APIRequestContext, account: Account) {
  const response = await request.get('/sync/pull', getAuthorization(account));
  const reports: StoredReport[] = (await response.json()).reports;
  return reports.filter(({ content }) => NOTES.includes(content.notes ?? ''));
}

/** Collects the path of every upload that the server accepts from `page`. */
function recordAcceptedUploads(page: Page): string[] {
  const paths: string[] = [];
  page.on('response', (response) => {
    const isUpload = response.request().method() === 'PUT';
    if (isUpload && response.ok()) paths.push(new URL(response.url()).pathname);
  });
  return paths;
}

test('reports sealed around an expiry reach the server once after the owner renews', async ({
  browser,
  page,
  request,
  devServer,
  organization,
}) => {
  const [technician] = organization.technicians;
  await signInAndSync(page, technician.user.email);
  const acceptedUploads = recordAcceptedUploads(page);

  await test.step('the subscription expires between two uploads', async () => {
    let revocation: Promise<void> | undefined;
    let firstUpload: Promise<unknown> | undefined;
    await page.route('**/media/*', async (route) => {
      if (route.request().method() !== 'PUT') return route.continue();
      if (firstUpload) {
        revocation ??= firstUpload.then(() => devServer.setSubscription(organization.orgId, null));
        await revocation;
      } else {
        firstUpload = route.request().response();
      }
      await route.continue();
    });
    await sealReport(page, { photoCount: 3, notes: NOTES[0] });
    await expect(page.getByText(/expired\. 1 report is safe on this phone/)).toBeVisible();
    expect(acceptedUploads).toHaveLength(1);
  });

  await test.step('the technician keeps sealing reports', async () => {
    await sealReport(page, { tasks: ['Cleaning'], photoCount: 1, notes: NOTES[1] });
    await sealReport(page, { tasks: ['Repair'], photoCount: 1, notes: NOTES[2] });
    await expect(page.getByText(/expired\. 3 reports are safe on this phone/)).toBeVisible();
  });

  await test.step('the owner renews on another phone', async () => {
    const ownerPage = await createPhonePage(browser);
    await signIn(ownerPage, organization.owner.user.email);
    await getButton(ownerPage, 'Renew subscription').click();
    await expect(getButton(ownerPage, 'Scan a machine')).toBeVisible();
    await ownerPage.context().close();
  });

  // Nothing touches the technician's phone: only the live event can end its pause this soon.
  await expect(getButton(page, 'Sync status: Up to date')).toBeVisible();

  const reports = await pullNewReports(request, technician);
  expect(reports.map(({ content }) => content.notes).sort()).toEqual([...NOTES].sort());
  const keys = new Set(reports.flatMap(({ content }) => listFileKeys(content)));
  expect(new Set(acceptedUploads)).toEqual(new Set([...keys].map((key) => `/media/${key}`)));
  for (const key of keys) {
    const file = await (await request.get(`/media/${key}`, getAuthorization(technician))).body();
    expect(createHash('sha256').update(file).digest('hex')).toBe(key.split('.')[0]);
  }
});

test('a reload during a purchase leaves the subscription expired', async ({
  page,
  devServer,
  organization,
}) => {
  await devServer.setSubscription(organization.orgId, null);
  await signIn(page, organization.owner.user.email);
  await configureStore(page, { delayMs: 600_000 });
  await getButton(page, 'Renew subscription').click();

  await page.reload();

  await getButton(page, /Your subscription expired/).click();
  await expect(getButton(page, 'Restore purchase')).toBeEnabled();
});
