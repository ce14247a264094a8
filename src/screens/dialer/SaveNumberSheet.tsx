import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { formatDialString } from '../../services/calls/dialString';
import { useAppStore } from '../../stores/StoresContext';
import { useNumberActions } from '../shared/useNumberActions';

export function SaveNumberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const input = useAppStore('dialer', (state) => state.input);
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const { createContact, addToContact, sendText, copy } = useNumberActions(input);
  return (
    <ActionSheet
      title={formatDialString(input, defaultRegion)}
      actions={[createContact, addToContact, sendText, copy]}
      onClose={onClose}
    />
  );
}
