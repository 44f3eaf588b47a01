/** Exports the iOS and Android Hermes bundles and fails when either holds a module from dev/ or test code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from './python';

const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^\/(dev|src\/testing)\//;

function readBundledModules(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'vendseal-bundles-'));
try {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  for (const platform of PLATFORMS) {
    const modules = readBundledModules(outputDirectory, platform);
    if (!modules.includes('/src/App.tsx')) {
      throw new Error(`The ${platform} source map does not list /src/App.tsx`);
    }
    const devModules = modules.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
    if (devModules.length > 0) {
      throw new Error(`The ${platform} bundle holds dev modules: ${devModules.join(', ')}`);
    }
    console.log(`${platform}: ${modules.length} modules, none from dev/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
