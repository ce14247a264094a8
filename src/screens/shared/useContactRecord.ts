import { useEffect, useState } from 'react';

import type { ContactRecord } from '../../stores/contactEditing/contactRecordsStore';
import { useAppStore } from '../../stores/StoresContext';

export type ContactRecordResult =
  | { status: 'loading' | 'missing' | 'error'; record?: undefined }
  | { status: 'ready'; record: ContactRecord };

/** Reads a whole contact, and reads it again on `retry` or when `revision` changes. */
export function useContactRecord(
  contactId: string,
  revision = 0,
): ContactRecordResult & { retry: () => void } {
  const readRecord = useAppStore('contactRecords', (state) => state.readRecord);
  const [result, setResult] = useState<ContactRecordResult>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    readRecord(contactId).then(
      (record) =>
        isCurrent && setResult(record ? { status: 'ready', record } : { status: 'missing' }),
      () => isCurrent && setResult({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [contactId, readRecord, retryCount, revision]);

  function retry(): void {
    setResult({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}
