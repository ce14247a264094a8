import { memo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Avatar } from '../../components/Avatar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../components/TranslationContext';
import type { Call } from '../../services/calls/callHistory';
import { useAppStore } from '../../stores/StoresContext';
import { ContactAvatar } from '../shared/ContactAvatar';
import { useContactActions } from '../shared/useContactActions';
import { DETAIL_SEPARATOR } from '../shared/useNumberText';
import { CallNote } from './CallNote';
import { SwipeToDelete } from './SwipeToDelete';
import { useCallText } from './useCallText';

interface CallRowProps {
  call: Call;
  /** Null outside edit mode. */
  isChecked: boolean | null;
  onToggle: (recordId: number) => void;
  onOpenOptions: (call: Call) => void;
  onDelete: (recordId: number) => void;
}

export const CallRow = memo(function CallRow({
  call,
  isChecked,
  onToggle,
  onOpenOptions,
  onDelete,
}: CallRowProps): ReactElement {
  const { record, owner } = call;
  const { t, formatTime } = useTranslation();
  const { callNumber } = useContactActions();
  const { title, subtitle } = useCallText(call);
  const showNotes = useAppStore('settings', (state) => state.showNotes);
  const swipeOffset = useSharedValue(0);

  const time = formatTime(record.startedAt);
  const rowProps = {
    title,
    subtitle: subtitle ? time + DETAIL_SEPARATOR + subtitle : time,
    numberOfLines: 1,
    leading: owner ? <ContactAvatar contact={owner.contact} /> : <Avatar name="" initials="" />,
    children: showNotes && record.note ? <CallNote note={record.note} numberOfLines={2} /> : null,
  };

  /** A pointer that is lifted at the end of a swipe can also count as a press. */
  function runUnlessSwiping(action: () => void): void {
    if (swipeOffset.get() === 0) action();
  }

  if (isChecked !== null) {
    return <ChoiceRow {...rowProps} isChecked={isChecked} onPress={() => onToggle(record.id)} />;
  }
  return (
    <SwipeToDelete recordId={record.id} offset={swipeOffset} onDelete={onDelete}>
      <ListRow
        {...rowProps}
        onPress={() => runUnlessSwiping(() => callNumber(record.number, owner?.contact.id))}
        onLongPress={() => runUnlessSwiping(() => onOpenOptions(call))}
        action={
          <IconButton
            icon="dots-horizontal"
            color="secondaryText"
            label={t('recents.optionsFor', { name: title })}
            onPress={() => runUnlessSwiping(() => onOpenOptions(call))}
          />
        }
      />
    </SwipeToDelete>
  );
});
