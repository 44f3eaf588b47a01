import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { openDatabase } from './database';
import { openDeviceStorage } from './deviceStorage';
import { setNotes } from './draftEdits';
import { readDraft } from './drafts';
import { defineKey, readValue, storeValue, writeValue } from './keyValues';
import { addDraft } from './testing/factories';
import {
  createNodeServices,
  createTestDirectory,
  openTestStorage,
  removeTestDirectories,
} from './testing/storage';

const KEY = defineKey('key');
const MIGRATIONS = ['create table first (id);', 'create table second (id);'];

afterAll(removeTestDirectories);

async function writeAndFail(db) {
  await storeValue(db, KEY, 'value');
  throw new Error('Failed');
}

it('hides a failed transaction from a concurrent read', async () => {
  const storage = await openTestStorage();

  const [, read] = await Promise.allSettled([
    storage.database.write(writeAndFail),
    readValue(storage, KEY),
  ]);

  expect(read.value).toBeNull();
});

it('notifies listeners of committed tables only', async () => {
  const storage = await openTestStorage();
  const listener = jest.fn();
  storage.database.subscribe(listener);

  await Promise.allSettled([storage.database.write(writeAndFail), writeValue(storage, KEY, 1)]);

  expect(listener.mock.calls).toEqual([[['key_values']]]);
});

it('leaves the draft intact when the disk is full', async () => {
  const storage = await openTestStorage();
  const id = await addDraft(storage);
  await setNotes(storage, id, 'Saved');
  await storage.database.read((db) => db.run(sql`pragma max_page_count = 1`));

  await expect(setNotes(storage, id, '語'.repeat(5000))).rejects.toMatchObject({
    cause: { code: 'SQLITE_FULL' },
  });

  expect(await readDraft(storage, id)).toMatchObject({ notes: 'Saved' });
});

it('applies only the migrations that are new', async () => {
  const { sqlite } = createNodeServices();
  await (await openDatabase(sqlite, 'test.db', MIGRATIONS.slice(0, 1))).close();

  const database = await openDatabase(sqlite, 'test.db', MIGRATIONS);

  expect(await database.read((db) => db.values(sql`select name from sqlite_schema`))).toEqual([
    ['first'],
    ['second'],
  ]);
});

it('refuses a database of a newer app version', async () => {
  const { sqlite } = createNodeServices();
  await (await openDatabase(sqlite, 'test.db', MIGRATIONS)).close();

  await expect(openDatabase(sqlite, 'test.db', [])).rejects.toThrow('version 2');
});

it('does not reset a file that fails to open', async () => {
  const directory = createTestDirectory();
  const filePath = path.join(directory, 'device.db');
  writeFileSync(filePath, 'not a database');

  await expect(openDeviceStorage(createNodeServices(directory))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });

  expect(readFileSync(filePath, 'utf8')).toBe('not a database');
});

it('keeps the device id across starts', async () => {
  const services = createNodeServices();

  const { deviceId } = await openDeviceStorage(services);

  expect(await openDeviceStorage(services)).toMatchObject({ deviceId });
});
