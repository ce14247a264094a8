export interface CallRecord {
  id: number;
  /** The contact that was called. It decides between contacts that share `number`. */
  contactId: string | null;
  /** A dial string. */
  number: string;
  /** The contact's name at the time of the call; empty for an unsaved number. */
  displayName: string;
  /** Epoch milliseconds. */
  startedAt: number;
  note: string | null;
}

export type NewCallRecord = Omit<CallRecord, 'id' | 'note'>;
