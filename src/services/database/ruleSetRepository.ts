import { eq, sql } from 'drizzle-orm';

import type { RuleSetFields, UserRuleSet } from '../tagging/ruleSet';
import type { Database } from './database';
import { ruleSets } from './schema/tagging';

export function readRuleSets(database: Database): UserRuleSet[] {
  const rows = database.select().from(ruleSets).orderBy(ruleSets.position).all();
  return rows.map(({ id, name, components }) => ({ builtIn: false, id, name, components }));
}

/** Adds the rule set at the end of the list, and returns its id. */
export function insertRuleSet(database: Database, fields: RuleSetFields): number {
  const position = sql`(SELECT coalesce(max(position), -1) + 1 FROM ${ruleSets})`;
  return database
    .insert(ruleSets)
    .values({ ...fields, position })
    .returning()
    .get().id;
}

export function updateRuleSet(database: Database, ruleSetId: number, fields: RuleSetFields): void {
  database.update(ruleSets).set(fields).where(eq(ruleSets.id, ruleSetId)).run();
}

export function updateRuleSetOrder(database: Database, ruleSetIds: readonly number[]): void {
  database.transaction((transaction) => {
    ruleSetIds.forEach((id, position) => {
      transaction.update(ruleSets).set({ position }).where(eq(ruleSets.id, id)).run();
    });
  });
}

export function deleteRuleSet(database: Database, ruleSetId: number): void {
  database.delete(ruleSets).where(eq(ruleSets.id, ruleSetId)).run();
}
