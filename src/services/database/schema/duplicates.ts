import { integer, primaryKey, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Contact } from '../../contacts/contact';
import type { MergeConflict } from '../../duplicates/mergePlan';
import { operations } from './tagging';

/** What a member handed to the kept contact, so that an undo can hand it back. */
export interface TransferredRows {
  /** Only the groups that the kept contact was not in yet. */
  groupIds: number[];
  callRecordIds: number[];
  quickDials: { slot: number; number: string }[];
}

/** One "Not the same" answer. */
export const dismissals = sqliteTable('dismissals', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  createdAt: integer('created_at').notNull(),
});

export const dismissalMembers = sqliteTable(
  'dismissal_members',
  {
    dismissalId: integer('dismissal_id')
      .notNull()
      .references(() => dismissals.id, { onDelete: 'cascade' }),
    contactId: text('contact_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.dismissalId, table.contactId] })],
);

export const merges = sqliteTable('merges', {
  operationId: integer('operation_id')
    .primaryKey()
    .references(() => operations.id, { onDelete: 'cascade' }),
  /** `incomplete` while the merge runs, and after a failure or an interruption. */
  status: text('status', { enum: ['incomplete', 'merged', 'undone'] }).notNull(),
  keptContactId: text('kept_contact_id').notNull(),
  before: text('contact_before', { mode: 'json' }).$type<Contact>().notNull(),
  after: text('contact_after', { mode: 'json' }).$type<Contact>().notNull(),
  /** Identifies the photo that the merge added. Null when it added none. */
  photoChecksum: text('photo_checksum'),
  conflicts: text('conflicts', { mode: 'json' }).$type<MergeConflict[]>().notNull(),
});

/** The contacts that a merge moves to the recycle bin. */
export const mergeMembers = sqliteTable('merge_members', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  operationId: integer('operation_id')
    .notNull()
    .references(() => merges.operationId, { onDelete: 'cascade' }),
  /** A placeholder id while the contact is in the recycle bin; null once it is deleted forever. */
  contactId: text('contact_id'),
  contactName: text('contact_name').notNull(),
  transferredRows: text('transferred_rows', { mode: 'json' }).$type<TransferredRows>(),
});

export const duplicatesContactIdColumns: SQLiteColumn[] = [
  dismissalMembers.contactId,
  merges.keptContactId,
  mergeMembers.contactId,
];
