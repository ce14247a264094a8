import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Contact } from '../../contacts/contact';

export const deletedContacts = sqliteTable('deleted_contacts', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  /** `deleting` and `restoring` mean that the outcome of an address book write is unconfirmed. */
  state: text('state', { enum: ['deleting', 'deleted', 'restoring'] }).notNull(),
  snapshot: text('snapshot', { mode: 'json' }).$type<Contact>().notNull(),
  groupIds: text('group_ids', { mode: 'json' }).$type<number[]>().notNull(),
  /** The other contacts with this name before the write, which must not be taken for its result. */
  namesakeIds: text('namesake_ids', { mode: 'json' }).$type<string[]>().notNull(),
  /** The contact that an unfinished restore has created. */
  restoredContactId: text('restored_contact_id'),
  deletedAt: integer('deleted_at').notNull(),
  /** When the app first found the entry expired. Such an entry is no longer listed. */
  expiredAt: integer('expired_at'),
});

/** A separate table, so that listing the recycle bin reads no photo. */
export const deletedContactPhotos = sqliteTable('deleted_contact_photos', {
  deletedContactId: integer('deleted_contact_id')
    .primaryKey()
    .references(() => deletedContacts.id, { onDelete: 'cascade' }),
  base64: text('base64').notNull(),
});
