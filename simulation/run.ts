/** Runs many fault schedules, prints how often each event occurred, and fails on any violation. */
import { setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';

import { splitIntoChunks } from '../src/db/bulk';
import { runSchedule } from './schedule';
import { startSimulationServer } from './server';

/** All phones share one address, and this keeps their sign-ins below the server's hourly limit. */
const SCHEDULES_PER_SERVER = 200;

// Every concurrent upload listens to one abort signal, and Node reports more than 10 as a leak.
setMaxListeners(100);

const { values: options } = parseArgs({
  options: {
    schedules: { type: 'string', default: '100' },
    'first-seed': { type: 'string', default: '1' },
    parallel: { type: 'string', default: '4' },
  },
});

function getPositiveOption(name: keyof typeof options): number {
  const value = Number(options[name]);
  if (Number.isInteger(value) && value > 0) return value;
  console.error(`--${name} must be a positive integer, got ${options[name]}`);
  process.exit(2);
}

const eventCounts = new Map<string, number>();

// After Ctrl-C the running schedules finish, so that the server and its database are removed.
let isInterrupted = false;
process.once('SIGINT', () => {
  isInterrupted = true;
  process.exitCode = 130;
});

function recordEvent(name: string): void {
  eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
}

async function runSeeds(seeds: number[], parallelCount: number): Promise<void> {
  const server = await startSimulationServer();
  async function runWorker(): Promise<void> {
    for (let seed = seeds.shift(); seed && !isInterrupted; seed = seeds.shift()) {
      try {
        await runSchedule(server, seed, recordEvent);
        recordEvent('passedSchedule');
      } catch (error) {
        console.error(`Seed ${seed} failed:`, error);
        recordEvent('failedSchedule');
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: parallelCount }, runWorker));
  await server.dispose();
}

async function runSimulation(): Promise<void> {
  const [firstSeed, parallelCount] = [
    getPositiveOption('first-seed'),
    getPositiveOption('parallel'),
  ];
  const seeds = Array.from(
    { length: getPositiveOption('schedules') },
    (_, index) => firstSeed + index,
  );
  for (const chunk of splitIntoChunks(seeds, SCHEDULES_PER_SERVER)) {
    if (isInterrupted) break;
    console.error(`Seeds ${chunk[0]} to ${chunk.at(-1)}`);
    await runSeeds(chunk, parallelCount);
  }
  console.log('| Event | Count |\n|---|--:|');
  for (const [name, count] of [...eventCounts].sort()) console.log(`| ${name} | ${count} |`);
}

void runSimulation();
