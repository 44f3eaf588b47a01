import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

import type { Options } from './e2e/support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const OFFICE = { viewport: { width: 1440, height: 900 } };

const SCREENSHOT_VARIANTS: Record<string, Record<string, Project<Options>['use']>> = {
  phone: {
    light: PHONE,
    dark: { ...PHONE, colorScheme: 'dark' },
    narrow: { ...PHONE, viewport: { width: 320, height: 640 }, sampleData: 'longNames' },
  },
  office: {
    light: OFFICE,
    dark: { ...OFFICE, colorScheme: 'dark' },
    tablet: { viewport: { width: 768, height: 1024 }, sampleData: 'longNames' },
  },
};

export default defineConfig<Options>({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'phone', testDir: 'e2e/phone', use: PHONE },
    { name: 'office', testDir: 'e2e/office', use: OFFICE },
    ...Object.entries(SCREENSHOT_VARIANTS).flatMap(([product, variants]) =>
      Object.entries(variants).map(([variant, use]) => ({
        name: `screenshots-${product}-${variant}`,
        testDir: `e2e/screenshots/${product}`,
        metadata: { screenshotDirectory: `screenshots/${product}/${variant}` },
        use,
      })),
    ),
  ],
});
