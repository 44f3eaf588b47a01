import type { Page } from '@playwright/test';

import { expect, saveScreenshot, test } from '../../support/fixtures';
import { getButton, setOffline, signInAndSync } from '../../support/phone';
import { captureScreen, goBack, scrollToTopOf, searchFor } from '../../support/phoneScreens';
import { openTab } from '../../support/reportFlow';

async function openMachine(page: Page, code: string) {
  await searchFor(page, code);
  await getButton(page, new RegExp(code)).click();
}

test('customers, machines and articles as an admin', async ({ page, organization }) => {
  await signInAndSync(page, organization.admin.user.email);

  await openTab(page, 'Customers');
  await captureScreen(page, 'customers', /Harbor/);
  await searchFor(page, 'lighthouse');
  await captureScreen(page, 'customers-no-match', 'No matches');
  await searchFor(page, 'harbor');
  await getButton(page, /Harbor/).click();
  await captureScreen(page, 'customer', /VM-0142/);
  await getButton(page, 'Edit customer').click();
  await captureScreen(page, 'customer-form', 'Save customer');
  await scrollToTopOf(getButton(page, 'Delete customer'));
  await saveScreenshot(page, 'customer-form-end');
  await getButton(page, 'Delete customer').click();
  await captureScreen(page, 'customer-delete-blocked', "Can't delete this customer");
  await getButton(page, /^OK$/).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('not an address');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await getButton(page, 'Save customer').click();
  await captureScreen(page, 'customer-form-errors', "Enter the customer's name");
  await goBack(page);
  await captureScreen(page, 'form-discard', 'Discard your changes?');
  await getButton(page, 'Discard changes').click();
  await goBack(page);
  await searchFor(page, 'parkside');
  await getButton(page, /Parkside/).click();
  await captureScreen(page, 'customer-name-only', /VM-0401/);
  await goBack(page);

  await openTab(page, 'Machines');
  await captureScreen(page, 'machines', /VM-0/);
  await openMachine(page, 'VM-0142');
  await captureScreen(page, 'machine-admin', 'Last service');
  await getButton(page, 'Edit machine').click();
  await captureScreen(page, 'machine-form', 'Save machine');
  await getButton(page, /^Customer:/).click();
  await captureScreen(page, 'customer-picker', /Belvédère/);
  await getButton(page, 'Close').click();
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Articles');
  await captureScreen(page, 'articles', /^SKU/);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(page, 'articles-archived', /Cinnamon/);
  await getButton(page, /Cinnamon/).click();
  await captureScreen(page, 'article-form-archived', 'This article is archived');
  await goBack(page);
  await page.getByRole('radio', { name: 'Active' }).click();
  await searchFor(page, 'sugar free');
  await getButton(page, /Sugar-free/).click();
  await captureScreen(page, 'article-form', 'Save article');
  await getButton(page, 'Delete article').click();
  await captureScreen(page, 'article-delete', 'Delete this article?');
});

test('machines and articles as a technician', async ({ page, organization }) => {
  await signInAndSync(page, organization.technicians[0].user.email);

  await openTab(page, 'Articles');
  await captureScreen(page, 'articles-technician', /^SKU/);
  await openTab(page, 'Machines');
  await openMachine(page, 'VM-0142');
  await captureScreen(page, 'machine', 'Last service');
  await scrollToTopOf(page.getByRole('heading', { name: 'History' }));
  await saveScreenshot(page, 'machine-history');
  await goBack(page);
  await openMachine(page, 'VM-0021');
  await captureScreen(page, 'machine-removed', 'This machine was removed');
  await goBack(page);

  await setOffline(page, true);
  await openMachine(page, 'VM-0232');
  await captureScreen(page, 'machine-offline-no-service', 'May be out of date');
  await goBack(page);
  await searchFor(page, '');
  await captureScreen(page, 'machines-offline', /VM-0142/);
});

test('an empty organization', async ({ page, devServer }) => {
  const organization = await devServer.createOrganization({ data: 'empty' });
  await signInAndSync(page, organization.admin.user.email);

  await captureScreen(page, 'home-empty', 'No reports today');
  await getButton(page, 'All my reports').click();
  await captureScreen(page, 'reports-empty', 'No sealed reports yet');
  await goBack(page);
  for (const tab of ['Customers', 'Articles', 'Machines']) {
    await openTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-empty`, `No ${tab.toLowerCase()} yet`);
  }

  await getButton(page, 'Add the first machine').click();
  await captureScreen(page, 'machine-form-new', 'Save machine');
  await page.getByRole('textbox', { name: 'Code' }).fill('VM 01');
  await getButton(page, 'Save machine').click();
  await captureScreen(page, 'machine-form-errors', 'Not a machine code');
  await getButton(page, /^Customer:/).click();
  await captureScreen(page, 'customer-picker-empty', /Its name is enough/);
  await getButton(page, 'Add customer').click();
  await expect(page.getByRole('textbox', { name: 'Customer name' })).toBeFocused();
  await saveScreenshot(page, 'customer-picker-add');
});
