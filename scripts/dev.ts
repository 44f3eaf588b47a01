/** Starts the dev server, Expo and the office platform. With --lan, a phone on the local network can reach them. */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { startHttpProcess } from './processes';
import { findPython, PYTHON_ENVIRONMENT, REPOSITORY_ROOT } from './python';

const API_PORT = '8000';
const EXPO_PORT = '8081';
const OFFICE_PORT = '5173';
const LOOPBACK_ADDRESS = '127.0.0.1';

async function startDevelopment(isLan: boolean): Promise<void> {
  const apiUrl = `http://${isLan ? (await lanNetwork()).address : LOOPBACK_ADDRESS}:${API_PORT}`;
  const officeOrigin = `http://localhost:${OFFICE_PORT}`;
  const env = {
    ...PYTHON_ENVIRONMENT,
    PUBLIC_URL: officeOrigin,
    API_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    BROWSER: 'none',
  };
  const options = { cwd: REPOSITORY_ROOT, env };

  await startHttpProcess(
    findPython(),
    ['-m', 'vendseal_dev', '--port', API_PORT, '--host', isLan ? '0.0.0.0' : LOOPBACK_ADDRESS],
    `${apiUrl}/health`,
    { ...options, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  await startHttpProcess(
    'npm',
    ['run', 'dev', '--workspace', 'web', '--', '--port', OFFICE_PORT, '--strictPort'],
    `${officeOrigin}/office/`,
    options,
  );

  console.log(`
  Phone preview   http://localhost:${EXPO_PORT}
  Office          ${officeOrigin}/office/
  API             ${apiUrl}
  Test logins     owner@example.com, admin@example.com, technician@example.com
                  Sign-in codes are printed here.
`);

  // Expo keeps the terminal, for its QR code and keyboard shortcuts.
  const hostOption = isLan ? '--lan' : '--localhost';
  spawn('npx', ['expo', 'start', 'dev', '--dev-client', '--web', hostOption, '--port', EXPO_PORT], {
    ...options,
    stdio: 'inherit',
  }).on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

// Exiting, unlike dying of the signal, also stops the processes of startHttpProcess.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

startDevelopment(values.lan).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
