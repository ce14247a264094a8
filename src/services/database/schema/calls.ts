import { integer, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const callRecords = sqliteTable('call_records', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  contactId: text('contact_id'),
  number: text('number').notNull(),
  displayName: text('display_name').notNull(),
  startedAt: integer('started_at').notNull(),
  note: text('note'),
});

export const quickDials = sqliteTable('quick_dials', {
  slot: integer('slot').primaryKey(),
  contactId: text('contact_id').notNull(),
  number: text('number').notNull(),
});

export const callsContactIdColumns: SQLiteColumn[] = [callRecords.contactId, quickDials.contactId];
