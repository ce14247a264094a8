import type { Database } from '../database/database';
import { createTimeSlicer } from '../scheduling/timeSlicer';
import type { NamedContact } from './namedContact';
import type { NicknameRequest } from './operation';
import { createRequestPlanner } from './requestPlanner';
import type { TagState } from './tagState';

export interface NicknameChange extends NamedContact {
  before: string | null;
  after: string | null;
}

/** The nicknames that `request` would change. It writes nothing, and runs in time slices. */
export async function previewRequest(
  database: Database,
  request: NicknameRequest,
  contacts: readonly NamedContact[],
  states: ReadonlyMap<string, TagState>,
): Promise<NicknameChange[]> {
  const planRequest = createRequestPlanner(database, request);
  const slicer = createTimeSlicer();
  const changes: NicknameChange[] = [];
  for (const { contact, name } of contacts) {
    const before = contact.nickname;
    const state = states.get(contact.id) ?? null;
    const plan = planRequest({ contact, name }, { nickname: before, state });
    if (plan.action === 'write' && plan.nickname !== before) {
      changes.push({ contact, name, before, after: plan.nickname });
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return changes;
}
