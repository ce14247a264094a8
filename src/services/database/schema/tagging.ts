import { integer, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type {
  EntryStatus,
  OperationCounts,
  OperationEntry,
  OperationRequest,
} from '../../tagging/operation';
import type { RuleComponent } from '../../tagging/ruleSet';
import type { TagState } from '../../tagging/tagState';

export const tagStates = sqliteTable('tag_states', {
  contactId: text('contact_id').primaryKey(),
  /** One JSON value, because operation entries snapshot it whole for undo. */
  state: text('state', { mode: 'json' }).$type<TagState>().notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const ruleSets = sqliteTable('rule_sets', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  name: text('name').notNull(),
  components: text('components', { mode: 'json' }).$type<RuleComponent[]>().notNull(),
  position: integer('position').notNull(),
});

export const nicknameBackups = sqliteTable('nickname_backups', {
  contactId: text('contact_id').primaryKey(),
  originalNickname: text('original_nickname'),
  createdAt: integer('created_at').notNull(),
});

export const operations = sqliteTable('operations', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  request: text('request', { mode: 'json' }).$type<OperationRequest>().notNull(),
  startedAt: integer('started_at').notNull(),
  finishedAt: integer('finished_at'),
  /** Null until the operation finishes. Until then the entries are counted. */
  counts: text('counts', { mode: 'json' }).$type<OperationCounts>(),
  remainingCount: integer('remaining_count'),
});

export const operationEntries = sqliteTable('operation_entries', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  operationId: integer('operation_id')
    .notNull()
    .references(() => operations.id, { onDelete: 'cascade' }),
  contactId: text('contact_id').notNull(),
  contactName: text('contact_name').notNull(),
  status: text('status').$type<EntryStatus>().notNull(),
  reason: text('reason').$type<NonNullable<OperationEntry['reason']>>(),
  before: text('nickname_before'),
  after: text('nickname_after'),
  stateBefore: text('state_before', { mode: 'json' }).$type<TagState>(),
  stateAfter: text('state_after', { mode: 'json' }).$type<TagState>(),
});

export const taggingContactIdColumns: SQLiteColumn[] = [
  tagStates.contactId,
  nicknameBackups.contactId,
  operationEntries.contactId,
];
