import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { startHttpProcess } from './processes';
import { findPython, PYTHON_ENVIRONMENT } from './python';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/vendseal_dev';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** The server's environment variables, for running Python commands against the same data. */
  environment: NodeJS.ProcessEnv;
  /** Ends the process with SIGKILL and keeps its data. */
  kill(): Promise<void>;
  restart(): Promise<void>;
  /** Ends the process and deletes its database and media. */
  dispose(): Promise<void>;
}

interface Options {
  workerCount?: number;
  settings?: Record<string, string>;
}

/** Starts the dev server on a free port, with an empty database and media directory of its own. */
export async function startTemporaryServer({
  workerCount = 1,
  settings,
}: Options = {}): Promise<TemporaryServer> {
  const python = findPython();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `vendseal_temporary_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'vendseal-media-'));
  const environment = {
    ...PYTHON_ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: url,
    ...settings,
  };
  const startProcess = () =>
    startHttpProcess(
      python,
      ['-m', 'vendseal_dev', '--no-seed', '--port', `${port}`, '--workers', `${workerCount}`],
      `${url}/health`,
      { env: environment },
    );

  let stopProcess = await startProcess();
  return {
    url,
    databaseUrl: databaseUrl.href,
    mediaDirectory,
    environment,
    kill: () => stopProcess('SIGKILL'),
    async restart() {
      stopProcess = await startProcess();
    },
    async dispose() {
      await stopProcess();
      execFileSync(python, ['-m', 'vendseal_dev', '--drop'], { env: environment });
      rmSync(mediaDirectory, { recursive: true });
    },
  };
}
