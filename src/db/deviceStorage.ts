import type { Services } from '../services';
import { type Database, openDatabase } from './database';
import { defineKey, readValue, writeValue } from './keyValues';
import { DEVICE_MIGRATIONS } from './migrations/index.gen';

const DEVICE_ID = defineKey<string>('deviceId');

/** What belongs to the phone and not to one of its users. */
export interface DeviceStorage {
  database: Database;
  deviceId: string;
}

export async function openDeviceStorage(
  services: Pick<Services, 'sqlite' | 'createUuid'>,
): Promise<DeviceStorage> {
  const database = await openDatabase(services.sqlite, 'device.db', DEVICE_MIGRATIONS);
  const storedId = await readValue({ database }, DEVICE_ID);
  const deviceId = storedId ?? services.createUuid();
  if (!storedId) await writeValue({ database }, DEVICE_ID, deviceId);
  return { database, deviceId };
}
