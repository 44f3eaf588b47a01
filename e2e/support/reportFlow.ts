import { expect, type Page } from '@playwright/test';

import type { CameraState } from '../../dev/fakes/fakeCamera';
import { getButton } from './phone';

/** A machine of the sample data that has a restock to repeat. */
export const SAMPLE_MACHINE_CODE = 'VM-0142';

export interface ReportOptions {
  machineCode?: string;
  /** A refill repeats the machine's last restock. */
  tasks?: string[];
  photoCount?: number;
  notes?: string;
  signerName?: string;
}

export async function configureCamera(page: Page, state: Partial<CameraState>): Promise<void> {
  await page.evaluate(`Object.assign(vendsealDev.camera.state, ${JSON.stringify(state)})`);
}

export async function openScanner(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
}

export async function scanCode(page: Page, payload: string): Promise<void> {
  await page.locator('canvas').waitFor();
  await page.evaluate(`vendsealDev.camera.scan(${JSON.stringify(payload)})`);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Goes from Home to the editor of a new report. */
export async function startReport(page: Page, machineCode = SAMPLE_MACHINE_CODE): Promise<void> {
  await openScanner(page);
  await scanCode(page, machineCode);
  await getButton(page, 'New report').click();
}

export async function takePhoto(page: Page, expectedPhotoCount: number): Promise<void> {
  await getButton(page, 'Take photo').click();
  await expect(
    page.getByRole('img', { name: `Photo ${expectedPhotoCount}` }).first(),
  ).toBeVisible();
}

async function addPhotos(page: Page, photoCount: number): Promise<void> {
  await openTab(page, 'Photos');
  await getButton(page, 'Add photo').click();
  for (let count = 1; count <= photoCount; count++) await takePhoto(page, count);
  // The camera closes by itself after the fifth photo.
  if (photoCount < 5) await getButton(page, 'Done').click();
}

/** Draws a looping line whose shape differs by role. */
export async function drawSignature(page: Page, role: 'Technician' | 'Customer'): Promise<void> {
  const pad = page.getByLabel(`${role}'s signature pad`);
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error(`The signature pad of role ${role} is not visible`);
  const loopCount = role === 'Technician' ? 3 : 4;
  const stepCount = loopCount * 12;
  for (let step = 0; step <= stepCount; step++) {
    const progress = step / stepCount;
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = (1 - progress) ** 1.5;
    await page.mouse.move(
      box.x + box.width * (0.15 + 0.68 * progress + 0.09 * amplitude * Math.sin(angle)),
      box.y + box.height * (0.53 + 0.34 * amplitude * Math.cos(angle)),
    );
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Goes from the summary to Home. */
export async function signReport(page: Page, signerName = 'Site contact'): Promise<void> {
  await drawSignature(page, 'Technician');
  await getButton(page, 'Sign and hand over').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(signerName);
  await drawSignature(page, 'Customer');
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Scan a machine')).toBeVisible();
}

/** Scans, writes, signs and seals one report. Starts and ends on Home. */
export async function sealReport(page: Page, options: ReportOptions = {}): Promise<void> {
  const { machineCode, tasks = ['Refill'], photoCount = 0, notes, signerName } = options;
  await startReport(page, machineCode);
  for (const name of tasks) await page.getByRole('checkbox', { name }).click();
  if (tasks.includes('Refill')) {
    await openTab(page, 'Restock');
    await getButton(page, /Repeat last restock/).click();
  }
  if (photoCount > 0) await addPhotos(page, photoCount);
  if (notes) {
    await openTab(page, 'Notes');
    await page.getByRole('textbox', { name: 'Visit notes' }).fill(notes);
  }
  await getButton(page, 'Review').click();
  await signReport(page, signerName);
}
