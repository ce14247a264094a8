import { useEffect, useState } from 'react';

import type { NicknameRequest } from '../../../services/tagging/operation';
import type { NicknameChange } from '../../../services/tagging/previewRequest';
import { useAppStore } from '../../../stores/StoresContext';

/**
 * The changes that `request`, which must be memoized, would make; null while they are computed.
 * After the contacts change, the previous result stays until the new one is ready.
 */
export function useNicknamePreview(request: NicknameRequest | null): NicknameChange[] | null {
  const previewRequest = useAppStore('tagging', (state) => state.previewRequest);
  const tagStates = useAppStore('tagging', (state) => state.tagStates);
  const [preview, setPreview] = useState<{ request: NicknameRequest; changes: NicknameChange[] }>();

  // `tagStates` is replaced after every read of the address book, so it also covers the contacts.
  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    void previewRequest(request).then((changes) => isCurrent && setPreview({ request, changes }));
    return () => {
      isCurrent = false;
    };
  }, [request, tagStates, previewRequest]);

  return preview?.request === request ? preview.changes : null;
}
