import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  /** JSON. */
  value: text('value').notNull(),
});

export const contactFingerprints = sqliteTable('contact_fingerprints', {
  contactId: text('contact_id').primaryKey(),
  name: text('name').notNull(),
  numbers: text('numbers', { mode: 'json' }).$type<string[]>().notNull(),
  /** True when the last address book load had no contact for this row. */
  isMissing: integer('is_missing', { mode: 'boolean' }).notNull().default(false),
});

export const contactGroups = sqliteTable('contact_groups', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
});

export const groupMembers = sqliteTable(
  'group_members',
  {
    groupId: integer('group_id')
      .notNull()
      .references(() => contactGroups.id, { onDelete: 'cascade' }),
    contactId: text('contact_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.contactId] })],
);
