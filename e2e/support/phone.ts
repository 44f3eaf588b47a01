import { expect, type Browser, type Page } from '@playwright/test';

import { createDevServerClient } from '../../dev/devServerClient';
import type { FakeStoreSettings } from '../../dev/subscription/fakeStore';

/** Opens the browser preview against the test server, without the dev overlay. */
export async function openPhone(page: Page): Promise<void> {
  await page.addInitScript((apiUrl) => {
    localStorage.setItem('vendseal.dev.apiUrl', apiUrl);
    localStorage.setItem('vendseal.dev.hideControls', 'true');
  }, String(process.env.API_URL));
  await page.goto(String(process.env.PHONE_URL));
}

/** A page with its own storage, which makes it another phone. */
export async function createPhonePage(browser: Browser): Promise<Page> {
  return (await browser.newContext()).newPage();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
}

export async function enterLastCode(page: Page, email: string): Promise<void> {
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await codeInput.waitFor();
  await codeInput.fill(await createDevServerClient(String(process.env.API_URL)).getLastCode(email));
  await expect(codeInput).toBeHidden();
}

/** Opens the preview and signs in through the real screens. It does not wait for the first sync. */
export async function signIn(page: Page, email: string): Promise<void> {
  await openPhone(page);
  await submitEmail(page, email);
  await enterLastCode(page, email);
}

/** Signs in with an active subscription, and waits on Home until the first sync has completed. */
export async function signInAndSync(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await expect(getButton(page, 'Scan a machine').first()).toBeVisible();
  await expect(page.getByText('Setting up this phone')).toBeHidden();
}

/** Requests to the server fail while offline, also after a reload. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate(`vendsealDev.network.setOffline(${isOffline})`);
}

export async function configureStore(page: Page, settings: Partial<FakeStoreSettings>) {
  await page.evaluate(`Object.assign(vendsealDev.store.settings, ${JSON.stringify(settings)})`);
}
