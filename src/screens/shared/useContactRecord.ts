import { useCallback } from 'react';

import type { ContactRecord } from '../../stores/contactEditing/contactRecordsStore';
import { useAppStore } from '../../stores/StoresContext';
import { useAsyncResult, type AsyncResult } from './AsyncContent';

/** Reads a whole contact, and again when `revision` changes. The value is null for a missing one. */
export function useContactRecord(
  contactId: string,
  revision?: number,
): AsyncResult<ContactRecord | null> {
  const readRecord = useAppStore('contactRecords', (state) => state.readRecord);
  return useAsyncResult(
    useCallback(() => readRecord(contactId), [contactId, readRecord]),
    revision,
  );
}
