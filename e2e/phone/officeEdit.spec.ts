import { expect, test } from '../support/fixtures';
import { signInToOffice } from '../support/office';
import { signInAndSync } from '../support/phone';
import { openTab } from '../support/reportFlow';

test('an office edit appears on the phone without a refresh', async ({
  page: phone,
  context,
  devServer,
  organization,
}) => {
  await signInAndSync(phone, organization.technicians[0].user.email);
  await openTab(phone, 'Customers');
  await expect(phone.getByRole('button', { name: /Harbor Logistics/ })).toBeVisible();
  const office = await context.newPage();
  await office.setViewportSize({ width: 1440, height: 900 });
  await signInToOffice(office, devServer, organization.admin, '/customers');

  await office.getByRole('link', { name: 'Harbor Logistics' }).click();
  await office.getByRole('textbox', { name: 'Name' }).fill('Harbor Freight');
  await office.getByRole('button', { name: 'Save' }).click();

  await expect(phone.getByRole('button', { name: /Harbor Freight/ })).toBeVisible();
});
