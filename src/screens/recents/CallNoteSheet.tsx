import type { ReactElement } from 'react';

import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useTranslation } from '../../components/TranslationContext';
import type { CallRecord } from '../../services/calls/callRecord';
import { useAppStore } from '../../stores/StoresContext';

interface CallNoteSheetProps {
  record: CallRecord;
  onClose: () => void;
}

export function CallNoteSheet({ record, onClose }: CallNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveNote = useAppStore('calls', (state) => state.saveNote);
  return (
    <TextPromptSheet
      isMultiline
      title={t('recents.noteTitle')}
      label={t('recents.note')}
      initialValue={record.note ?? ''}
      onSubmit={(note) => saveNote(record.id, note)}
      onClose={onClose}
    />
  );
}
