import { test as base, type Page } from '@playwright/test';

import {
  createDevServerClient,
  type DevOrganization,
  type DevServerClient,
} from '../../dev/devServerClient';

export interface Options {
  sampleData: 'sample' | 'longNames';
}

interface Fixtures {
  devServer: DevServerClient;
  /** A subscribed organization with sample data that no other test uses. */
  organization: DevOrganization;
}

export const test = base.extend<Options & Fixtures>({
  sampleData: ['sample', { option: true }],
  baseURL: ({}, provide) => provide(process.env.API_URL),
  devServer: ({ baseURL }, provide) => provide(createDevServerClient(String(baseURL))),
  organization: async ({ devServer, sampleData }, provide) =>
    provide(await devServer.createOrganization({ data: sampleData })),
});

export { expect } from '@playwright/test';

export async function saveScreenshot(page: Page, name: string, isFullPage = false): Promise<void> {
  const { screenshotDirectory } = test.info().project.metadata;
  // A lazy image that is out of view never completes.
  await page.waitForFunction(() =>
    [...document.images].every((image) => Object.assign(image, { loading: 'eager' }).complete),
  );
  await page.screenshot({
    path: `${screenshotDirectory}/${name}.png`,
    animations: 'disabled',
    fullPage: isFullPage,
  });
}
