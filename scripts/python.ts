import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The environment in which the server and its dev entry point are importable. */
export const PYTHON_ENVIRONMENT = {
  ...process.env,
  PYTHONPATH: ['server', 'dev/server']
    .map((directory) => path.join(REPOSITORY_ROOT, directory))
    .join(path.delimiter),
};

/** Exits with a one-line message when the virtual environment is missing. */
export function findPython(): string {
  const python = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');
  if (!existsSync(python)) {
    console.error(
      'server/.venv is missing. Create it with: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements.lock',
    );
    process.exit(1);
  }
  return python;
}
