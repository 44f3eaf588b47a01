import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'Canteen']] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return { statement, database, connection: await sqlite.openConnection('user.db') };
}

it('binds the parameters and returns rows as arrays', async () => {
  const { connection, statement } = await openConnection();

  const rows = await connection.executeStatement('select ?, ?', [1, 'Canteen']);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1, 'Canteen']);
  expect(rows).toEqual([[1, 'Canteen']]);
});

it('finalizes the statement', async () => {
  const { connection, statement } = await openConnection();

  await connection.executeStatement('select 1', []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with the statement's error when finalizing fails too", async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.executeStatement('insert', [])).rejects.toThrow('UNIQUE constraint');
});

it('runs scripts and closes on the handle that it opened', async () => {
  const { connection, database } = await openConnection();

  await connection.executeScript('begin');
  await connection.close();

  expect(database.execAsync).toHaveBeenCalledWith('begin');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
