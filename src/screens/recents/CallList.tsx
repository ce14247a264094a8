import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { groupCallsByDay, type Call } from '../../services/calls/callHistory';
import type { CallRecord } from '../../services/calls/callRecord';
import type { Selection } from '../shared/useSelection';
import { CallNoteSheet } from './CallNoteSheet';
import { CallOptionsSheet } from './CallOptionsSheet';
import { CallRow } from './CallRow';
import { useTodayStart } from './useTodayStart';

/** A number is the heading of the day that starts at that timestamp. */
type CallListItem = number | Call;

interface CallListProps {
  calls: readonly Call[];
  selection: Selection<number>;
  isEditing: boolean;
  onDelete: (recordIds: number[]) => void;
}

function getItemKey(item: CallListItem): string {
  return typeof item === 'number' ? `day-${item}` : `call-${item.record.id}`;
}

export function CallList({ calls, selection, isEditing, onDelete }: CallListProps): ReactElement {
  const { formatDay } = useTranslation();
  // The headings "Today" and "Yesterday" depend on the current day.
  const todayStart = useTodayStart();
  const [optionsCall, setOptionsCall] = useState<Call | null>(null);
  const [editedRecord, setEditedRecord] = useState<CallRecord | null>(null);
  const listRef = useRef<FlashListRef<CallListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(
    () => groupCallsByDay(calls).flatMap((day): CallListItem[] => [day.dayStart, ...day.calls]),
    [calls],
  );
  const deleteRecord = useCallback((recordId: number) => onDelete([recordId]), [onDelete]);

  function renderItem({ item }: { item: CallListItem }): ReactElement {
    if (typeof item === 'number') {
      return (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.day}>
          {formatDay(item)}
        </AppText>
      );
    }
    return (
      <CallRow
        call={item}
        isChecked={isEditing ? selection.selectedIds.has(item.record.id) : null}
        onToggle={selection.toggleId}
        onOpenOptions={setOptionsCall}
        onDelete={deleteRecord}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        extraData={todayStart}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {optionsCall && (
        <CallOptionsSheet
          call={optionsCall}
          onEditNote={() => setEditedRecord(optionsCall.record)}
          onDelete={() => deleteRecord(optionsCall.record.id)}
          onClose={() => setOptionsCall(null)}
        />
      )}
      {editedRecord && (
        <CallNoteSheet record={editedRecord} onClose={() => setEditedRecord(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  day: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
});
