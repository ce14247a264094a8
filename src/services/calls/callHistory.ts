import { startOfDay } from 'date-fns/startOfDay';

import type { CallRecord } from './callRecord';
import type { ContactPhone, PhoneDirectory } from './phoneDirectory';

/** A record with the contact that has its number now, which is how names follow renames. */
export interface Call {
  record: CallRecord;
  owner: ContactPhone | null;
}

export interface CallDay {
  /** Local midnight, in epoch milliseconds. */
  dayStart: number;
  calls: Call[];
}

export function resolveCalls(records: readonly CallRecord[], directory: PhoneDirectory): Call[] {
  return records.map((record) => ({
    record,
    owner: directory.findOwner(record.number, record.contactId),
  }));
}

export function countCallsByContactId(calls: readonly Call[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { owner } of calls) {
    if (owner) counts.set(owner.contact.id, (counts.get(owner.contact.id) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the most called contacts, each with the number last called. `calls` is newest first, so
 * ties go to the more recent contact.
 */
export function findFrequentContacts(calls: readonly Call[], limit: number): ContactPhone[] {
  const counts = countCallsByContactId(calls);
  const latestByContactId = new Map<string, ContactPhone>();
  for (const { owner } of calls) {
    if (owner && !latestByContactId.has(owner.contact.id)) {
      latestByContactId.set(owner.contact.id, owner);
    }
  }
  const getCount = ({ contact }: ContactPhone): number => counts.get(contact.id) ?? 0;
  return [...latestByContactId.values()]
    .sort((first, second) => getCount(second) - getCount(first))
    .slice(0, limit);
}

/** `calls` must be newest first. */
export function groupCallsByDay(calls: readonly Call[]): CallDay[] {
  const days: CallDay[] = [];
  let day: CallDay | undefined;
  for (const call of calls) {
    if (!day || call.record.startedAt < day.dayStart) {
      day = { dayStart: startOfDay(call.record.startedAt).getTime(), calls: [] };
      days.push(day);
    }
    day.calls.push(call);
  }
  return days;
}
