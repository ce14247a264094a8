import { readBackups } from '../database/backupRepository';
import type { Database } from '../database/database';
import { readEntries } from '../database/operationRepository';
import type { NamedContact } from './namedContact';
import type { NicknamePlan, NicknameRecord, SkipPlan } from './nicknamePlan';
import { isNicknameChanged, type NicknameRequest } from './operation';
import { planClearAll, planClearMatched } from './planClear';
import { planEdit } from './planEdit';
import { planRestore } from './planRestore';
import { planBatchTags, planSelectedTags } from './planTags';
import { planUndo } from './planUndo';

/** Planners are pure, so a preview and the write that follows it use the same function. */
export type RequestPlanner = (target: NamedContact, current: NicknameRecord) => NicknamePlan;

export const NOT_FOUND_PLAN: SkipPlan = { action: 'skip', reason: 'notFound' };

/** Reads what `request` needs from the database once, and returns the planner for its contacts. */
export function createRequestPlanner(database: Database, request: NicknameRequest): RequestPlanner {
  switch (request.kind) {
    case 'batch':
    case 'trial':
      return ({ name }, current) => planBatchTags(current, name, request.ruleSet.components);
    case 'single':
      return ({ name }, current) => planSelectedTags(current, name, request.selection);
    case 'edit':
      return (_target, current) => planEdit(current, request.nickname);
    case 'clearMatched':
      return ({ name }, current) => planClearMatched(current, name, request.components);
    case 'clearAll':
      return (_target, current) => planClearAll(current);
    case 'restore': {
      const backups = readBackups(database);
      return ({ contact }, current) => {
        const backup = backups.get(contact.id);
        if (!backup) return NOT_FOUND_PLAN;
        return planRestore(current, backup.originalNickname, request.conflictResolution);
      };
    }
    case 'undo': {
      const entries = readEntries(database, request.operationId).filter(isNicknameChanged);
      const entriesByContactId = new Map(entries.map((entry) => [entry.contactId, entry]));
      return ({ contact }, current) => {
        const entry = entriesByContactId.get(contact.id);
        return entry ? planUndo(current, entry) : NOT_FOUND_PLAN;
      };
    }
  }
}
