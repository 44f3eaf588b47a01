import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { findPython } from '../scripts/python';
import { startTemporaryServer } from '../scripts/temporaryServer';
import { addMachine, sealTestReport } from '../src/db/testing/factories';
import { createTestDirectory, removeTestDirectories } from '../src/db/testing/storage';
import { createTestOrganization } from './testOrganization';

let server;
let organization;
beforeAll(async () => {
  server = await startTemporaryServer({
    settings: { SECRET_KEY: 'restore-test-secret-key-0123456789' },
  });
  organization = await createTestOrganization(server.url);
});
afterAll(async () => {
  await organization.dispose();
  await server.dispose();
  removeTestDirectories();
});

function createBackup() {
  const directory = createTestDirectory();
  execFileSync('pg_dump', [
    '--format=custom',
    `--file=${path.join(directory, 'database')}`,
    server.databaseUrl,
  ]);
  cpSync(server.mediaDirectory, path.join(directory, 'media'), { recursive: true });
  return directory;
}

async function restoreBackup(directory) {
  await server.kill();
  execFileSync('pg_restore', [
    '--clean',
    `--dbname=${server.databaseUrl}`,
    path.join(directory, 'database'),
  ]);
  rmSync(server.mediaDirectory, { recursive: true });
  cpSync(path.join(directory, 'media'), server.mediaDirectory, { recursive: true });
  execFileSync(findPython(), ['-m', 'vendseal', 'reset-sync-epoch'], { env: server.environment });
  await server.restart();
}

it('phones send again what a restored backup lacks', async () => {
  // The technician syncs first, so their report precedes the machine that it refers to.
  const technician = await organization.startPhone(organization.technicians[0]);
  const admin = await organization.startPhone(organization.admin);
  await sealTestReport(admin.storage, { photoCount: 1 });
  await organization.assertConvergence();
  const backup = createBackup();
  const machineId = await addMachine(admin.storage);
  await organization.assertConvergence();
  await sealTestReport(technician.storage, { machineId, photoCount: 2 });
  await organization.assertConvergence();
  const { fileHashes } = await organization.getSnapshot();

  await restoreBackup(backup);
  expect((await organization.getSnapshot()).reports).toHaveLength(1);
  await technician.runScheduledSync();

  await admin.runScheduledSync();
  await organization.assertConvergence();
  const restored = await organization.getSnapshot();
  expect(restored.reports).toHaveLength(2);
  expect(restored.fileHashes).toEqual(fileHashes);
});
