import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DraftFields } from '../../cardScan/draftFields';
import type { ScanDraftState } from '../../cardScan/scanDraft';

export const scanDrafts = sqliteTable('scan_drafts', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  imageKey: text('image_key').notNull(),
  state: text('state').$type<ScanDraftState>().notNull(),
  fields: text('fields', { mode: 'json' }).$type<DraftFields>().notNull(),
});
