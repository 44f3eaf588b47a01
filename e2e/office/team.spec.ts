import { chooseRowAction, getRows, pullCatalog } from '../support/administration';
import { expect, test as base } from '../support/fixtures';
import { signInToOffice } from '../support/office';

const test = base.extend({
  organization: async ({ devServer }, provide) =>
    provide(await devServer.createOrganization({ data: 'empty' })),
});

test.beforeEach(async ({ page, devServer, organization }) => {
  await signInToOffice(page, devServer, organization.admin, '/team');
});

test('an added user is listed', async ({ page, organization }) => {
  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('New Technician');
  await page.getByLabel('Email').fill(`new.${organization.orgId}@example.com`);
  await page.keyboard.press('Enter');

  await expect(getRows(page, 'Users').filter({ hasText: 'New Technician' })).toContainText(
    'Active',
  );
});

test('deactivation first shows the last sync and warns of unsynced work', async ({
  page,
  organization,
}) => {
  await pullCatalog(page, organization.technicians[0]);
  await page.reload();

  await chooseRowAction(getRows(page, 'Users').last(), 'Deactivate');

  await expect(page.getByRole('dialog')).toContainText(
    /Last sync: \w+ \d+, \d{4}.*stays on their phone/,
  );
});

test('a deactivated user can be reactivated', async ({ page }) => {
  const row = getRows(page, 'Users').filter({ hasText: 'Demo Technician' });
  await chooseRowAction(row, 'Deactivate');
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await row.getByText('Deactivated').waitFor();

  await chooseRowAction(row, 'Reactivate');
  await page.getByRole('button', { name: 'Reactivate' }).click();

  await expect(row).toContainText('Active');
});

test("the owner's menu offers no change of access", async ({ page }) => {
  await page.getByRole('button', { name: 'Actions for Demo Owner' }).click();

  await expect(page.getByRole('menuitem')).toHaveText(['View reports', 'View sign-ins']);
});

test('the history lists the sign-in to the office', async ({ page }) => {
  await page.getByRole('tab', { name: 'Sign-in history' }).click();

  await expect(getRows(page, 'Sign-in history')).toHaveText([/Demo Admin.*Office.*Signed in/]);
});
