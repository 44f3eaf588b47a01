import type { User } from '../domain/entities';
import type { Services } from '../services';
import type { MediaDirectory } from '../services/files';
import { type Database, openDatabase } from './database';
import { USER_MIGRATIONS } from './migrations/index.gen';
import { createTaskQueue, type TaskQueue } from './taskQueue';

export type StorageServices = Pick<Services, 'sqlite' | 'files' | 'getCurrentTime' | 'createUuid'>;

/** One user's database and media directory. No other user of the phone opens either. */
export interface UserStorage {
  user: User;
  database: Database;
  media: MediaDirectory;
  /** Serializes file changes, so that pruning never sees a file whose row is still to be written. */
  enqueueFileTask: TaskQueue;
  getCurrentTime(): Date;
  createUuid(): string;
}

export async function openUserStorage(services: StorageServices, user: User): Promise<UserStorage> {
  return {
    user,
    database: await openDatabase(services.sqlite, `user-${user.id}.db`, USER_MIGRATIONS),
    media: services.files.openMediaDirectory(user.id),
    enqueueFileTask: createTaskQueue(),
    getCurrentTime: () => services.getCurrentTime(),
    createUuid: () => services.createUuid(),
  };
}
