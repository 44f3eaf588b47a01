import type { Page } from '@playwright/test';

import { expect, saveScreenshot, test } from '../../support/fixtures';
import { getButton, setOffline, signInAndSync } from '../../support/phone';
import {
  configureCamera,
  drawSignature,
  openScanner,
  openTab,
  SAMPLE_MACHINE_CODE,
  scanCode,
  signReport,
  startReport,
  takePhoto,
} from '../../support/reportFlow';
import { waitForSealedToastToHide } from '../../support/phoneScreens';

const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const goBack = (page: Page) =>
  page.getByRole('button', { name: 'Back', exact: true }).last().click();

async function capture(page: Page, name: string, expectedText: string | RegExp) {
  await findText(page, expectedText).scrollIntoViewIfNeeded();
  await expect(findText(page, /^Saving$/)).toBeHidden();
  await saveScreenshot(page, name);
}

async function captureTasks(page: Page) {
  await getButton(page, 'Review').click();
  await capture(page, 'editor-task-required', 'Select at least one task');
  await getButton(page, 'Delete draft').click();
  await capture(page, 'editor-delete', 'Delete this draft?');
  await getButton(page, 'Cancel').click();
  for (const name of ['Cleaning', 'Refill']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Add a note to Cleaning').click();
  await page.getByRole('textbox', { name: 'Cleaning note' }).fill('Glass front and delivery tray');
  await capture(page, 'editor-tasks', '2 selected');
}

async function captureRestock(page: Page) {
  await getButton(page, 'Review').click();
  await capture(page, 'editor-restock-required', 'Repeat last restock');
  await getButton(page, 'Add article').click();
  await capture(page, 'editor-article-picker', /SKU/);
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'editor-article-no-match', 'No matches');
  await getButton(page, 'Close').click();
  await getButton(page, /Repeat last restock/).click();
  const firstLine = page.getByRole('button', { expanded: false }).first();
  await firstLine.click();
  await page.getByRole('textbox', { name: 'Batch' }).fill('L2291');
  await getButton(page, /^Expiry date/).click();
  await page.getByLabel('Expiry date picker').fill('2028-08-31');
  await getButton(page, 'Use this date').click();
  const quantity = page.getByRole('textbox', { name: /^Quantity/ }).first();
  await quantity.fill('10000');
  await capture(page, 'editor-restock-line', 'Quantity must be');
  await goBack(page);
  await capture(page, 'editor-leave-unsaved', 'Leave without saving?');
  await getButton(page, 'Keep editing').click();
  await quantity.fill('24');
  await page.getByRole('button', { expanded: true }).click();
  await capture(page, 'editor-restock', 'Expires Aug 31, 2028');
}

async function capturePhotos(page: Page) {
  await openTab(page, 'Photos');
  await capture(page, 'editor-photos-empty', '0 of 5');
  await configureCamera(page, { permission: 'denied' });
  await getButton(page, 'Add photo').click();
  await capture(page, 'camera-denied', 'Camera access is off');
  await getButton(page, 'Allow camera').click();
  for (const count of [1, 2]) await takePhoto(page, count);
  await capture(page, 'camera', '2 of 5 taken');
  await configureCamera(page, { failure: 'capture' });
  await getButton(page, 'Take photo').click();
  await capture(page, 'camera-failed', "Couldn't save the photo");
  await expect(page.getByText("Couldn't save the photo")).not.toBeInViewport();
  await configureCamera(page, { failure: 'none' });
  for (const count of [3, 4, 5]) await takePhoto(page, count);
  await getButton(page, 'View Photo 5').waitFor();
  await capture(page, 'editor-photos', '5 of 5');
}

async function captureNotes(page: Page) {
  await openTab(page, 'Notes');
  await page.evaluate('vendsealDev.files.state.isDiskFull = true');
  await page.getByRole('textbox', { name: 'Visit notes' }).fill('More mint drops next time.');
  await capture(page, 'editor-save-failed', 'Not saved');
  await page.evaluate('vendsealDev.files.state.isDiskFull = false');
  await getButton(page, /Couldn't save your changes/).click();
  await capture(page, 'editor-notes', /^Saved$/);
}

async function captureSigning(page: Page) {
  await getButton(page, 'Review').click();
  await capture(page, 'signing-summary', 'Review and sign');
  await getButton(page, 'Sign and hand over').click();
  await capture(page, 'signing-empty-pad', 'Sign in the box first');
  await drawSignature(page, 'Technician');
  await getButton(page, 'Sign and hand over').click();
  await getButton(page, 'Customer away? Sign later').click();
  await capture(page, 'signing-later', 'Sign later?');
  await getButton(page, 'Stay here').click();
  await getButton(page, "Clear the technician's signature").click();
  await capture(page, 'signing-clear', 'The report becomes a draft');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Finish').click();
  await capture(page, 'signing-name-required', 'Enter the name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Site contact');
  await drawSignature(page, 'Customer');
  await capture(page, 'signing-customer', 'I confirm');
  await getButton(page, 'Finish').click();
  await expect(page.getByText('Report sealed')).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, 'home-sealed');
  await expect(page.getByText('Report sealed')).not.toBeInViewport();
}

async function captureDetail(page: Page) {
  await getButton(page, /Pending/).click();
  await capture(page, 'report-pending', 'It syncs when');
  await page.route('**/media/*', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid', message: 'Refused by the test' } }),
  );
  await setOffline(page, false);
  await capture(page, 'report-not-sent', "The cloud didn't accept");
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await capture(page, 'report-synced', 'Safe in the cloud');
  await capture(page, 'report-seal', 'Audit trail entry');
  await getButton(page, 'View Photo 2').click();
  await capture(page, 'report-gallery', 'Photo 2 of 5');
  await goBack(page);
  await getButton(page, 'More').click();
  await capture(page, 'report-menu', 'Report options');
  await getButton(page, 'Start a correction').click();
  await capture(page, 'editor-correction', '2 selected');
  await getButton(page, 'Review').click();
  await signReport(page);
  await waitForSealedToastToHide(page);
  await expect(page.getByText('Report sealed')).not.toBeInViewport();
  await getButton(page, /Corrected/)
    .first()
    .click();
  await capture(page, 'report-corrected', 'This report was corrected');
  await getButton(page, /This report was corrected/).click();
  await capture(page, 'report-correction', 'This corrects an earlier report');
}

test('report, from draft to sealed', async ({ page, organization }) => {
  test.slow();
  await signInAndSync(page, organization.technicians[0].user.email);
  await setOffline(page, true);
  await startReport(page);
  await captureTasks(page);
  await captureRestock(page);
  await capturePhotos(page);
  await captureNotes(page);
  await captureSigning(page);
  await captureDetail(page);
});

test('scanner', async ({ page, organization }) => {
  await signInAndSync(page, organization.admin.user.email);
  await openScanner(page);
  await page.locator('canvas').waitFor();
  await capture(page, 'scanner', 'Point at the QR code');
  await scanCode(page, 'https://example.com');
  await capture(page, 'scanner-invalid', 'Not a machine code');
  await scanCode(page, 'VM-0999');
  await capture(page, 'scanner-unknown', "isn't registered");
  await goBack(page);
  await configureCamera(page, { failure: 'mount' });
  await openScanner(page);
  await capture(page, 'scanner-failed', "The camera didn't start");
  await goBack(page);
  await configureCamera(page, { permission: 'blocked' });
  await openScanner(page);
  await page.getByRole('textbox', { name: 'Machine code' }).fill('VM-0142');
  await capture(page, 'scanner-denied', 'Camera access is off');
});

test('report whose media is not on this phone', async ({ page, organization }) => {
  await signInAndSync(page, organization.technicians[0].user.email);
  await setOffline(page, true);
  await openScanner(page);
  await scanCode(page, 'VM-0999');
  await capture(page, 'scanner-unknown-technician', "isn't registered");
  await scanCode(page, SAMPLE_MACHINE_CODE);
  await getButton(page, /by .*Inspection/).click();
  await capture(page, 'report-media-unavailable', 'Signatures');
  await page.route('**/media/*', () => {});
  await goBack(page);
  await setOffline(page, false);
  await getButton(page, /by .*Inspection/).click();
  await capture(page, 'report-media-loading', 'Signatures');
});
