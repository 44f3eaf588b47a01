import { and, eq, getTableColumns, isNull, or } from 'drizzle-orm';

import type { LoginEvent } from '../domain/entities';
import { MAX_EMAIL_LENGTH } from '../domain/limits';
import { sanitizeText, truncateText } from '../domain/text';
import { isAnyOf } from './bulk';
import type { DeviceStorage } from './deviceStorage';
import { loginEvents } from './schema/device';

const { isPushed, ...eventColumns } = getTableColumns(loginEvents);

export async function recordLoginEvent(
  device: DeviceStorage,
  event: Omit<LoginEvent, 'deviceId'>,
): Promise<void> {
  const row = {
    ...event,
    email: truncateText(sanitizeText(event.email), MAX_EMAIL_LENGTH),
    deviceId: device.deviceId,
  };
  await device.database.write((db) => db.insert(loginEvents).values(row));
}

export function listLoginEvents(device: DeviceStorage): Promise<LoginEvent[]> {
  return device.database.read((db) =>
    db.select(eventColumns).from(loginEvents).orderBy(loginEvents.at),
  );
}

/** The user's own events and the failed attempts, which have no user. */
export function listUnpushedLoginEvents(
  device: DeviceStorage,
  userId: string,
): Promise<LoginEvent[]> {
  const isPushable = or(isNull(loginEvents.userId), eq(loginEvents.userId, userId));
  return device.database.read((db) =>
    db
      .select(eventColumns)
      .from(loginEvents)
      .where(and(eq(isPushed, false), isPushable)),
  );
}

export async function markLoginEventsPushed(device: DeviceStorage, ids: string[]): Promise<void> {
  await device.database.write((db) =>
    db.update(loginEvents).set({ isPushed: true }).where(isAnyOf(loginEvents.id, ids)),
  );
}
