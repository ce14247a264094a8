import { createStore, type StoreApi } from 'zustand';

import { countCallsByContactId, resolveCalls, type Call } from '../../services/calls/callHistory';
import type { CallRecord } from '../../services/calls/callRecord';
import { placeCall, type CallResult } from '../../services/calls/placeCall';
import {
  deleteCallRecords,
  insertCallRecord,
  readCallRecords,
  reinsertCallRecords,
  updateCallNote,
} from '../../services/database/callRecordRepository';
import { getDisplayName } from '../../services/names/displayName';
import type { StoreDependencies } from '../storeDependencies';
import type { GetDirectory } from './createDirectoryGetter';

export interface CallsState {
  status: 'loading' | 'ready' | 'error';
  /** Newest first. */
  calls: readonly Call[];
  /** By contact id. */
  callCounts: ReadonlyMap<string, number>;
  /** Never throws. */
  reloadCalls(): void;
  /** Never rejects. A repeat of a request that the system has not answered counts as cancelled. */
  placeCall(dialString: string, contactId?: string): Promise<CallResult>;
  /** An empty `note` removes the note. */
  saveNote(recordId: number, note: string): void;
  /** Returns the deleted records, which `restoreRecords` accepts. */
  deleteRecords(recordIds: readonly number[]): CallRecord[];
  restoreRecords(records: readonly CallRecord[]): void;
}

export type CallsStore = StoreApi<CallsState>;

export function createCallsStore(
  { services, database, contacts }: StoreDependencies,
  getDirectory: GetDirectory,
): CallsStore {
  const pendingDialStrings = new Set<string>();

  return createStore<CallsState>((set, get) => {
    function publishCalls(calls: readonly Call[]): void {
      set({ calls, callCounts: countCallsByContactId(calls) });
    }

    function reloadCalls(): void {
      try {
        publishCalls(resolveCalls(readCallRecords(database), getDirectory()));
        set({ status: 'ready' });
      } catch {
        set({ status: 'error' });
      }
    }

    function recordCall(dialString: string, contactId: string | undefined): void {
      const owner = getDirectory().findOwner(dialString, contactId);
      const record = insertCallRecord(database, {
        contactId: owner?.contact.id ?? null,
        number: dialString,
        displayName: owner ? getDisplayName(owner.contact) : '',
        startedAt: Date.now(),
      });
      publishCalls([{ record, owner }, ...get().calls]);
    }

    // A return from a call changes no contact, so it does not re-read a long history.
    // The status is watched too, so the history also loads when the address book cannot be read.
    contacts.subscribe(({ contactsById, status }, previous) => {
      if (contactsById !== previous.contactsById || status !== previous.status) reloadCalls();
    });

    return {
      status: 'loading',
      calls: [],
      callCounts: new Map(),
      reloadCalls,

      async placeCall(dialString, contactId) {
        if (pendingDialStrings.has(dialString)) {
          return { outcome: 'cancelled', hasRecordFailed: false };
        }
        pendingDialStrings.add(dialString);
        const result = await placeCall(
          { telephony: services.telephony, recordCall: () => recordCall(dialString, contactId) },
          dialString,
        );
        pendingDialStrings.delete(dialString);
        return result;
      },

      saveNote(recordId, text) {
        const note = text === '' ? null : text;
        updateCallNote(database, recordId, note);
        set({
          calls: get().calls.map((call) =>
            call.record.id === recordId ? { ...call, record: { ...call.record, note } } : call,
          ),
        });
      },

      deleteRecords(recordIds) {
        const { calls } = get();
        const deletedIds = new Set(recordIds);
        deleteCallRecords(database, recordIds);
        publishCalls(calls.filter(({ record }) => !deletedIds.has(record.id)));
        return calls.map(({ record }) => record).filter(({ id }) => deletedIds.has(id));
      },

      restoreRecords(records) {
        reinsertCallRecords(database, records);
        reloadCalls();
      },
    };
  });
}
