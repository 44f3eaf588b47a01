import { chromium } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import which from 'which';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGES = [
  { source: 'icon.svg', output: 'icon.png', size: 1024 },
  { source: 'adaptive-icon.svg', output: 'adaptive-icon.png', size: 1024 },
  { source: 'favicon.svg', output: 'splash-icon.png', size: 1024 },
  { source: 'favicon.svg', output: 'favicon.png', size: 96 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  for (const { source, output, size } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.goto(pathToFileURL(path.join(ASSET_DIRECTORY, source)).href);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, output), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
