import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export type StopProcess = (signal?: NodeJS.Signals) => Promise<void>;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Starts a command in its own process group and resolves once `readyUrl` answers with a 2xx status. */
export async function startHttpProcess(
  command: string,
  commandArguments: string[],
  readyUrl: string,
  options: SpawnOptions = {},
): Promise<StopProcess> {
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
    ...options,
  });
  const killGroup = (signal: NodeJS.Signals) => process.kill(-Number(child.pid), signal);
  const killOnExit = () => killGroup('SIGKILL');
  process.once('exit', killOnExit);
  child.once('exit', () => process.off('exit', killOnExit));

  const stopProcess: StopProcess = async (signal = 'SIGTERM') => {
    if (hasExited(child)) return;
    killGroup(signal);
    await once(child, 'exit');
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    if (hasExited(child) || Date.now() > deadline) {
      await stopProcess();
      throw new Error(`${command} ${commandArguments.join(' ')} did not answer at ${readyUrl}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return stopProcess;
}
