import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { startHttpProcess, type StopProcess } from '../../scripts/processes';
import { startTemporaryServer } from '../../scripts/temporaryServer';

function buildOffice(outputDirectory: string): string {
  execFileSync('npm', ['run', 'build', '--workspace', 'web', '--', '--outDir', outputDirectory]);
  return outputDirectory;
}

async function servePhonePreview(outputDirectory: string): Promise<StopProcess> {
  // Each test replaces this address with that of the temporary server.
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'http://127.0.0.1:8000' };
  execFileSync('npx', ['expo', 'export', '-p', 'web', '--output-dir', outputDirectory], {
    cwd: 'dev',
    env,
  });
  const port = await getPort({ host: '127.0.0.1' });
  process.env.PHONE_URL = `http://127.0.0.1:${port}`;
  // Vite is installed in the office's workspace, whose configuration has another base path.
  const command = `--workspace web vite preview --base / --host 127.0.0.1 --port ${port}`;
  return startHttpProcess(
    'npx',
    [...command.split(' '), '--outDir', outputDirectory],
    process.env.PHONE_URL,
  );
}

/**
 * Builds both clients and starts a server with its own database.
 * PHONE_URL (a running preview) and OFFICE_DIRECTORY (an existing build) each skip one build.
 */
export default async function startTestEnvironment(): Promise<() => Promise<void>> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'vendseal-e2e-'));
  process.env.OFFICE_DIRECTORY ??= buildOffice(path.join(buildDirectory, 'office'));
  const stopPreview = process.env.PHONE_URL
    ? undefined
    : await servePhonePreview(path.join(buildDirectory, 'phone'));
  const server = await startTemporaryServer({
    settings: { OFFICE_DIRECTORY: process.env.OFFICE_DIRECTORY },
  });
  process.env.API_URL = server.url;
  process.env.TEST_DATABASE_URL = server.databaseUrl;
  process.env.TEST_MEDIA_DIRECTORY = server.mediaDirectory;

  return async () => {
    await server.dispose();
    await stopPreview?.();
    rmSync(buildDirectory, { recursive: true });
  };
}
