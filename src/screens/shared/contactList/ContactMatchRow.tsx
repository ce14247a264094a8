import { memo, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';
import type { ContactSummary } from '../../../services/contacts/contact';
import { describeTextMatch, type TextMatch } from '../../../services/search/searchByText';
import { ContactRow } from '../ContactRow';

export interface ContactHandlers {
  onPressContact: (contact: ContactSummary) => void;
  onLongPressContact?: (contact: ContactSummary) => void;
}

interface ContactMatchRowProps extends ContactHandlers {
  match: TextMatch;
  isChecked?: boolean;
}

export const ContactMatchRow = memo(function ContactMatchRow({
  match,
  isChecked,
  onPressContact,
  onLongPressContact,
}: ContactMatchRowProps): ReactElement {
  const { contact } = match;
  const { title, spelling, detail } = describeTextMatch(match);
  const markedTitle = (
    <>
      <HighlightedText {...title} />
      {spelling && spelling.ranges.length > 0 && (
        <AppText variant="secondary" color="secondaryText">
          {'  '}
          <HighlightedText {...spelling} />
        </AppText>
      )}
    </>
  );

  return (
    <ContactRow
      contact={contact}
      title={title.ranges.length > 0 ? markedTitle : undefined}
      subtitle={detail && <HighlightedText {...detail} />}
      isChecked={isChecked}
      onPress={() => onPressContact(contact)}
      onLongPress={onLongPressContact && (() => onLongPressContact(contact))}
    />
  );
});
