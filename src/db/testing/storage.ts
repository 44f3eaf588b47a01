import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeFileService } from '../../../dev/node/files';
import { createNodeSqliteService } from '../../../dev/node/sqlite';
import type { User } from '../../domain/entities';
import { openUserStorage, type StorageServices, type UserStorage } from '../userStorage';

export const TEST_USER: User = {
  id: '5b51f731-26b1-425c-bcfe-19ca8994ce40',
  orgId: 'de337fbb-4362-44e0-a320-93f9e13ab72a',
  orgName: 'Demo Vending',
  email: 'admin@example.com',
  displayName: 'Demo Admin',
  role: 'admin',
};

const directories: string[] = [];

export function createTestDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'vendseal-'));
  directories.push(directory);
  return directory;
}

export function removeTestDirectories(): void {
  for (const directory of directories.splice(0))
    rmSync(directory, { recursive: true, force: true });
}

export function createNodeServices(directory = createTestDirectory()): StorageServices {
  return {
    sqlite: createNodeSqliteService(directory),
    files: createNodeFileService(directory),
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
  };
}

/** Real SQLite and real files in a temporary directory, which `removeTestDirectories` deletes. */
export function openTestStorage(
  user: Partial<User> = {},
  directory?: string,
): Promise<UserStorage> {
  return openUserStorage(createNodeServices(directory), { ...TEST_USER, ...user });
}

export function setClock(storage: UserStorage, time: string | Date): void {
  storage.getCurrentTime = () => new Date(time);
}
