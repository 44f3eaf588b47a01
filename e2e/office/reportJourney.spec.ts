import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from '../../dev/devServerClient';
import { findPython } from '../../scripts/python';
import { expect, test } from '../support/fixtures';
import { createInvoiceBatch } from '../support/invoicing';
import {
  createShareLink,
  getReportRows,
  pushReport,
  readDownload,
  signInToOffice,
} from '../support/office';
import { createPhonePage, getButton, signInAndSync } from '../support/phone';
import { openTab, signReport, startReport, takePhoto } from '../support/reportFlow';

const MACHINE_CODE = 'VM-7001';
const CUSTOMER_NAME = 'Café Zürich';
const GUMS = { name: 'Fruit gums', sku: '00417', unit: 'piece', earlier: 24, typed: 37 } as const;
const MINTS = { name: 'Mint drops', sku: '00052', unit: 'box', earlier: 3, typed: 5 } as const;

/** Stores one machine with one earlier refill of both articles. */
async function storeEarlierRefill(page: Page, admin: Account): Promise<void> {
  const now = new Date().toISOString();
  const createRow = <Fields>(fields: Fields) => ({
    id: randomUUID(),
    createdAt: now,
    updatedAt: now,
    ...fields,
  });
  const customer = createRow({ name: CUSTOMER_NAME, billingRef: 'CZ-01' });
  const machine = createRow({
    qrCode: MACHINE_CODE,
    locationLabel: 'Terrace',
    customerId: customer.id,
  });
  const articles = [GUMS, MINTS].map(createRow);
  await page.request.post('/sync/push', {
    headers: { Authorization: `Bearer ${admin.token}` },
    data: { customers: [customer], machines: [machine], articles },
  });
  await pushReport(page, admin, {
    version: 1,
    id: randomUUID(),
    orgId: admin.user.orgId,
    machineId: machine.id,
    customerId: customer.id,
    technicianId: admin.user.id,
    startedAt: now,
    sealedAt: now,
    notes: null,
    correctsReportId: null,
    machineCode: MACHINE_CODE,
    locationLabel: machine.locationLabel,
    customerName: CUSTOMER_NAME,
    technicianName: admin.user.displayName,
    tasks: [{ id: randomUUID(), type: 'refill', note: null }],
    restockLines: articles.map(({ id, name, sku, unit, earlier }) => ({
      id: randomUUID(),
      articleId: id,
      articleName: name,
      sku,
      unit,
      quantity: earlier,
      batch: null,
      expiry: null,
    })),
    photos: [],
    signatures: (['employee', 'customer'] as const).map((role) => ({
      id: randomUUID(),
      role,
      signerName: 'Site contact',
      signedAt: now,
      sha256: '0'.repeat(64),
    })),
  });
}

async function sealRefill(phone: Page): Promise<void> {
  await startReport(phone, MACHINE_CODE);
  await phone.getByRole('checkbox', { name: 'Refill' }).click();
  await openTab(phone, 'Restock');
  await getButton(phone, /Repeat last restock/).click();
  for (const { name, typed } of [GUMS, MINTS]) {
    await phone.getByLabel(`Quantity of ${name}`).fill(String(typed));
  }
  await openTab(phone, 'Photos');
  await getButton(phone, 'Add photo').click();
  await takePhoto(phone, 1);
  await getButton(phone, 'Done').click();
  await getButton(phone, 'Review').click();
  await signReport(phone);
}

async function readPdfText(page: Page): Promise<string> {
  const script = `import sys, pypdfium2
for page in pypdfium2.PdfDocument(sys.stdin.buffer.read()): print(page.get_textpage().get_text_range())`;
  const input = await readDownload(getButton(page, 'Download PDF'));
  return execFileSync(findPython(), ['-X', 'utf8', '-c', script], { input, encoding: 'utf8' });
}

function getTile(page: Page, name: string) {
  return page.getByRole('group', { name }).getByRole('definition');
}

test('a report goes from the phone to the table, PDF, export, share link and invoice', async ({
  page,
  browser,
  devServer,
}) => {
  test.slow();
  const { admin, technicians } = await devServer.createOrganization({ data: 'empty' });
  const newRow = getReportRows(page).filter({ hasText: 'Demo Technician' });
  await storeEarlierRefill(page, admin);
  await signInToOffice(page, devServer, admin, '/reports?period=all');
  await expect(getReportRows(page)).toHaveCount(1);

  await test.step('the sealed report appears in the open table', async () => {
    const phone = await createPhonePage(browser);
    await phone.setViewportSize({ width: 390, height: 844 });
    await signInAndSync(phone, technicians[0].user.email);
    await sealRefill(phone);

    await expect(newRow).toContainText('Verified');
    await expect(getTile(page, 'Visits')).toHaveText('2');
    await expect(getTile(page, 'Restock lines')).toHaveText('4');
    await phone.close();
  });

  await test.step('the export has the lines of both reports', async () => {
    await getButton(page, 'Export').click();
    const menuGroup = page.getByRole('group', { name: 'One row per restock line' });
    const csv = await readDownload(menuGroup.getByRole('menuitem', { name: 'CSV' }));

    const rows = csv.toString().trim().split('\r\n').slice(1);
    expect(rows.map((row) => row.split(',').slice(4, 10).join())).toEqual([
      'Café Zürich,Demo Technician,Fruit gums,00417,37,piece',
      'Café Zürich,Demo Technician,Mint drops,00052,5,box',
      'Café Zürich,Demo Admin,Fruit gums,00417,24,piece',
      'Café Zürich,Demo Admin,Mint drops,00052,3,box',
    ]);
  });

  await newRow.click();
  const contentHash = await page.locator('code').first().innerText();

  await test.step('the PDF has the typed quantities and the hash', async () => {
    const text = await readPdfText(page);

    expect(text).toMatch(/Fruit gums[^]*37 pieces[^]*Mint drops[^]*5 boxes/);
    expect(text.replace(/\s/g, '')).toContain(contentHash);
  });

  await test.step('the share link opens without a session', async () => {
    const viewer = await (await browser.newContext()).newPage();
    await viewer.goto(await createShareLink(page));

    await expect(viewer.getByRole('table').locator('tbody tr')).toHaveText([
      /37 pieces/,
      /5 boxes/,
    ]);
    await expect(viewer.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    expect((await readPdfText(viewer)).replace(/\s/g, '')).toContain(contentHash);
    await viewer.close();
  });

  await test.step('the invoice batch sums both reports', async () => {
    const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Berlin' });
    await page.goto(`/office/invoicing?from=${today}&to=${today}`);
    await createInvoiceBatch(page);
    await getButton(page, 'Download').click();
    const csv = await readDownload(page.getByRole('menuitem', { name: 'Invoice lines (CSV)' }));

    for (const { sku, name, unit, earlier, typed } of [GUMS, MINTS]) {
      expect(csv.toString()).toContain(
        `CZ-01,Charge,Goods,${sku},${name},${earlier + typed},${unit},2`,
      );
    }
    await page.goto('/office/reports');
    await expect(getTile(page, 'Not yet invoiced')).toHaveText('0');
  });
});
