/** The database that all users of a phone share. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export { keyValues } from './keyValues';

export const loginEvents = sqliteTable('login_events', {
  id: text('id').primaryKey(),
  userId: text('user_id'),
  email: text('email').notNull(),
  deviceId: text('device_id').notNull(),
  at: text('at').notNull(),
  outcome: text('outcome', { enum: ['success', 'failure'] }).notNull(),
  isPushed: integer('is_pushed', { mode: 'boolean' }).notNull().default(false),
});
