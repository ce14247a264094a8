import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import type { CallRecord } from '../../services/calls/callRecord';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { useNumberText } from '../shared/useNumberText';
import { CallNote } from './CallNote';
import { CallNoteSheet } from './CallNoteSheet';

const INITIAL_CALL_COUNT = 3;
const PAGE_SIZE = 20;

/** The calls to `contact`, with their notes. Renders nothing when there are none. */
export function ContactCallsSection({ contact }: { contact: ContactSummary }): ReactElement | null {
  const { t, formatDayAndTime } = useTranslation();
  const { formatNumber } = useNumberText();
  const allCalls = useAppStore('calls', (state) => state.calls);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CALL_COUNT);
  const [editedRecord, setEditedRecord] = useState<CallRecord | null>(null);
  const calls = useMemo(
    () => allCalls.filter(({ owner }) => owner?.contact.id === contact.id),
    [allCalls, contact.id],
  );

  if (calls.length === 0) return null;
  return (
    <Section title={t('recents.contactCalls')}>
      <RowCard>
        {calls.slice(0, visibleCount).map(({ record }) => (
          <ListRow
            key={record.id}
            title={formatDayAndTime(record.startedAt)}
            subtitle={formatNumber(record.number)}
            action={
              <IconButton
                icon={record.note ? 'note-edit-outline' : 'note-plus-outline'}
                label={t(record.note ? 'recents.editNote' : 'recents.addNote')}
                onPress={() => setEditedRecord(record)}
              />
            }
          >
            {record.note ? <CallNote note={record.note} /> : null}
          </ListRow>
        ))}
        {calls.length > visibleCount && (
          <Button
            variant="text"
            label={t('recents.showEarlier')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowCard>
      {editedRecord && (
        <CallNoteSheet record={editedRecord} onClose={() => setEditedRecord(null)} />
      )}
    </Section>
  );
}
