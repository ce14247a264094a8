import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HighlightedText } from '../../components/HighlightedText';
import { ListRow } from '../../components/ListRow';
import type { Candidate } from '../../services/search/searchByDigits';
import { ContactAvatar } from '../shared/ContactAvatar';
import { useNumberText } from '../shared/useNumberText';
import { DetailsButton } from './DetailsButton';
import type { CallNumber } from './useDialerCall';

interface CandidateRowProps {
  candidate: Candidate;
  /** Starts at 1. */
  position: number;
  onCall: CallNumber;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  position,
  onCall,
}: CandidateRowProps): ReactElement {
  const { contact, phone, title, spelling, number, detail } = candidate;
  const { formatNumberSuffix } = useNumberText();
  // The matched nickname or company is why the row is listed, so it outranks the pinyin.
  const annotation = detail ?? spelling;

  return (
    <ListRow
      numberOfLines={1}
      leading={
        <View style={styles.leading}>
          <AppText
            variant="label"
            color="secondaryText"
            isCentered
            isNumeric
            allowFontScaling={false}
            style={styles.position}
          >
            {position}
          </AppText>
          <ContactAvatar contact={contact} />
        </View>
      }
      title={
        <>
          <HighlightedText {...(title.text ? title : number)} />
          {annotation && (
            <AppText variant="secondary" color="secondaryText" style={styles.annotation}>
              {'\u2002'}
              <HighlightedText {...annotation} />
            </AppText>
          )}
        </>
      }
      subtitle={
        <>
          <HighlightedText {...number} />
          {formatNumberSuffix(candidate)}
        </>
      }
      action={<DetailsButton contact={contact} />}
      onPress={() => onCall(phone.number, contact.id)}
    />
  );
});

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -8 },
  position: { width: 20 },
  annotation: { lineHeight: 24 },
});
