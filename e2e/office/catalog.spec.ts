import { chooseRowAction, getRows, pullCatalog, pushCustomerEdit } from '../support/administration';
import { expect, test } from '../support/fixtures';
import { readDownload, signInToOffice } from '../support/office';

const CUSTOMER = 'Harbor Logistics';

test('a customer and a machine added in the office reach the phones', async ({
  page,
  devServer,
}) => {
  const { admin, technicians } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin, '/customers?new=1');
  await page.getByRole('textbox', { name: 'Name' }).fill('Café Nord');
  await page.keyboard.press('Enter');
  await expect(getRows(page, 'Customers')).toHaveCount(1);

  await page.goto('/office/machines?new=1');
  await page.getByLabel('Machine code').fill(' vm-1 ');
  await page.getByRole('textbox', { name: 'Location' }).fill('Lobby');
  await page.getByRole('dialog').getByLabel('Customer').click();
  await page.getByRole('option', { name: 'Café Nord' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getRows(page, 'Machines')).toHaveCount(1);

  expect(await pullCatalog(page, technicians[0])).toMatchObject({
    customers: [{ name: 'Café Nord' }],
    machines: [{ qrCode: 'vm-1', locationLabel: 'Lobby' }],
  });
});

test.describe('customers', () => {
  test.beforeEach(async ({ page, devServer, organization }) => {
    await signInToOffice(page, devServer, organization.admin, '/customers?text=harbor');
  });

  test('saving keeps an edit that a phone made since the form opened', async ({
    page,
    organization,
  }) => {
    await page.getByRole('link', { name: CUSTOMER }).click();
    await page.getByLabel('Notes').fill('Use the side door.');
    await pushCustomerEdit(page, organization.owner, CUSTOMER, { phone: '555 0100' });

    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByText('Someone else has just changed this customer').waitFor();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByText('The customer is saved.').waitFor();

    const { customers } = await pullCatalog(page, organization.owner);
    expect(customers.find(({ name }) => name === CUSTOMER)).toMatchObject({
      phone: '555 0100',
      notes: 'Use the side door.',
    });
  });

  test('closing a changed form asks first and keeps the text', async ({ page }) => {
    await page.getByRole('link', { name: CUSTOMER }).click();
    await page.getByLabel('Notes').fill('Use the side door.');

    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('Notes')).toHaveValue('Use the side door.');
  });

  test('a customer with machines leads to them instead of being deleted', async ({ page }) => {
    await chooseRowAction(getRows(page, 'Customers'), 'Delete');
    await page.getByRole('button', { name: 'View machines' }).click();

    await expect(getRows(page, 'Machines').first()).toContainText(CUSTOMER);
  });
});

test.describe('machines', () => {
  test.beforeEach(async ({ page, devServer, organization }) => {
    await signInToOffice(page, devServer, organization.admin, '/machines?text=VM-0142');
  });

  test('a code in use is refused beside its field', async ({ page }) => {
    await page.getByRole('link', { name: 'VM-0142' }).click();
    await page.getByLabel('Machine code').fill('vm-0143');

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByLabel('Machine code')).toHaveAccessibleDescription(
      'Another machine has the code vm-0143.',
    );
  });

  test('the labels of the filtered machines download as a PDF', async ({ page }) => {
    const file = await readDownload(page.getByRole('button', { name: 'Print 1 label' }));

    expect(file.subarray(0, 5).toString()).toBe('%PDF-');
  });
});

test('an archived article moves to the archived filter', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin, '/articles?new=1');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mint drops');
  await page.getByRole('button', { name: 'Save' }).click();

  await chooseRowAction(getRows(page, 'Articles'), 'Archive');
  await page.getByText('The article is archived.').waitFor();
  await page.getByRole('button', { name: 'Status: all' }).click();
  await page.getByRole('menuitem', { name: 'Archived' }).click();

  await expect(getRows(page, 'Articles')).toHaveText([/Mint drops.*Archived/]);
});
