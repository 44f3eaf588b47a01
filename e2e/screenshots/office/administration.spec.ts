import type { Page } from '@playwright/test';

import {
  chooseRowAction,
  getRows,
  pullCatalog,
  pushCustomerEdit,
} from '../../support/administration';
import { saveScreenshot, test } from '../../support/fixtures';
import { signInToOffice } from '../../support/office';

/** Waits until `text` shows and every dialog and menu has finished fading. */
async function capture(page: Page, name: string, text: string | RegExp): Promise<void> {
  await page.getByText(text).first().waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=dialog], [role=menu]')].every(
      (overlay) => getComputedStyle(overlay).opacity === '1',
    ),
  );
  await saveScreenshot(page, name);
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('customers, machines and articles', async ({ page, devServer, organization }) => {
  const { admin, owner } = organization;
  await signInToOffice(page, devServer, admin, '/customers');
  await capture(page, 'customers', 'Billing reference');
  await chooseRowAction(getRows(page, 'Customers').first(), 'Delete');
  await capture(page, 'customers-delete-blocked', "can't be deleted");
  await clickButton(page, 'Cancel');

  await getRows(page, 'Customers').first().getByRole('link').click();
  await page.getByLabel('Phone').fill('555 0199');
  const name = await page.getByRole('textbox', { name: 'Name' }).inputValue();
  await pushCustomerEdit(page, owner, name, { phone: '555 0100' });
  await clickButton(page, 'Save');
  await capture(page, 'customers-edit-conflict', 'Someone else has just changed');
  await clickButton(page, 'Cancel');
  await capture(page, 'customers-discard', 'Discard your changes?');
  await clickButton(page, 'Discard');
  // The closing dialog returns the focus to its row, which would interrupt typing.
  await page.locator('tbody a:focus').waitFor();
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'customers-no-match', 'Nothing matches');

  await page.getByRole('link', { name: 'Machines' }).click();
  await getRows(page, 'Machines').nth(1).getByRole('button').click();
  await capture(page, 'machines', 'Print label');
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await page.getByLabel('Machine code').fill('VM-9000');
  await capture(page, 'machines-edit', 'need a new label');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Discard');

  await page.getByRole('link', { name: 'Articles' }).click();
  await capture(page, 'articles', 'Counted by');
  await chooseRowAction(getRows(page, 'Articles').first(), 'Delete');
  await capture(page, 'articles-delete', 'Delete this article?');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Add article');
  await clickButton(page, 'Save');
  await capture(page, 'articles-add-invalid', "Enter the article's name");
});

test('team and audit trail', async ({ page, devServer, organization }) => {
  const { admin, technicians } = organization;
  await pullCatalog(page, technicians[0]);
  await page.request.post('/auth/verify', {
    data: { email: technicians[0].user.email, code: '000000', deviceId: crypto.randomUUID() },
  });
  await signInToOffice(page, devServer, admin, '/team');
  await chooseRowAction(getRows(page, 'Users').last(), 'Deactivate');
  await capture(page, 'team-deactivate', 'Unsynced work');
  await clickButton(page, 'Deactivate');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture(page, 'team', /^Deactivated$/);
  await chooseRowAction(getRows(page, 'Users').nth(1), 'Make technician');
  await capture(page, 'team-demote-self', 'your own account');
  await clickButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Sign-in history' }).click();
  await capture(page, 'team-logins', 'Signed in');
  await clickButton(page, 'Add user');
  await page.getByRole('textbox', { name: 'Name' }).fill('New Technician');
  await page.getByLabel('Email').fill(admin.user.email);
  await page.keyboard.press('Enter');
  await capture(page, 'team-add-invalid', 'already has an account');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Discard');

  await page.getByRole('link', { name: 'Audit trail' }).click();
  await capture(page, 'audit', 'Report received');
  await page.getByRole('link', { name: 'Report received' }).first().click();
  await capture(page, 'audit-entry', 'Content hash');
  await clickButton(page, 'Close');
  await clickButton(page, 'Verify now');
  await capture(page, 'audit-intact', 'Everything is intact');

  const findings = [
    { kind: 'missing', entity: 'entry', identifier: '12-14' },
    { kind: 'altered', entity: 'entry', identifier: '31' },
    { kind: 'altered', entity: 'customer', identifier: '1', recordName: 'Harbor Logistics' },
    {
      kind: 'missing',
      entity: 'file',
      identifier: '1.jpg',
      recordName: 'VM-0142 · Canteen',
      reportId: '1',
    },
  ];
  const update = { checked: 512, total: 512, result: { problemCount: 6, findings } };
  const url = '**/audit/verification';
  await page.route(url, (route) => route.fulfill({ body: `${JSON.stringify(update)}\n` }));
  await clickButton(page, 'Verify again');
  await capture(page, 'audit-problems', '6 problems found');
  await page.route(url, (route) => route.abort());
  await clickButton(page, 'Verify again');
  await capture(page, 'audit-interrupted', "didn't finish");
  await page.route(url, () => undefined);
  await clickButton(page, 'Verify again');
  await capture(page, 'audit-running', 'Verifying your records');
});

test('empty, loading and failed lists', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin, '/customers');
  await capture(page, 'customers-empty', 'No customers yet');
  await page.goto('/office/articles');
  await capture(page, 'articles-empty', 'No articles yet');
  await page.goto('/office/machines');
  await capture(page, 'machines-empty', 'No machines yet');
  await clickButton(page, 'Add machine');
  await clickButton(page, 'Save');
  await capture(page, 'machines-add-invalid', 'Choose a customer');
  await page.goto(`/office/customers?edit=${crypto.randomUUID()}`);
  await capture(page, 'customers-edit-missing', 'no longer exists');

  await page.route('**/api/office/machines?*', () => undefined);
  await page.goto('/office/machines');
  await capture(page, 'machines-loading', 'Print labels');
  await page.route('**/api/office/team/members', (route) => route.abort());
  await page.goto('/office/team');
  await capture(page, 'team-error', "This didn't load");
});
