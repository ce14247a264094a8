import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HighlightedText } from '../../components/HighlightedText';
import { ROW_HEIGHT } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { describeCandidate, type Candidate } from '../../services/search/searchByDigits';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { ContactAvatar } from '../shared/ContactAvatar';
import { useNumberText } from '../shared/useNumberText';
import { DetailsButton } from './DetailsButton';
import { useDialerCall } from './useDialerCall';

interface RowIndexProps {
  index: number;
}

/**
 * Shows whichever candidate is at `index`. Only `CandidateContent` subscribes to the store, so a key
 * press re-renders the avatar and the text, and not the controls around them.
 */
export const CandidateRow = memo(function CandidateRow({ index }: RowIndexProps): ReactElement {
  const { dialer } = useStores();
  const { t } = useTranslation();
  const callNumber = useDialerCall();
  const getCandidate = (): Candidate | undefined => dialer.getState().candidates[index];

  function callCandidate(): void {
    const candidate = getCandidate();
    if (candidate) callNumber(describeCandidate(candidate).phone.number, candidate.contact.id);
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={callCandidate} style={styles.callTarget}>
        <AppText
          variant="label"
          color="secondaryText"
          isCentered
          isNumeric
          allowFontScaling={false}
          style={styles.position}
        >
          {index + 1}
        </AppText>
        <CandidateContent index={index} />
      </Touchable>
      <DetailsButton
        label={t('dialer.detailsOfCandidate', { position: index + 1 })}
        getContactId={() => getCandidate()?.contact.id}
      />
    </View>
  );
});

function CandidateContent({ index }: RowIndexProps): ReactElement | null {
  const candidate = useAppStore('dialer', (state) => state.candidates[index]);
  const { formatNumberSuffix } = useNumberText();
  if (!candidate) return null;

  const { contact, phone, title, number, detail, spelling } = describeCandidate(candidate);
  // The matched nickname or company is why the row is listed, so it outranks the pinyin.
  const annotation = detail ?? spelling;
  return (
    <>
      <ContactAvatar contact={contact} />
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={1}>
          <HighlightedText {...(title.text ? title : number)} />
          {annotation && (
            <AppText variant="secondary" color="secondaryText" style={styles.annotation}>
              {'\u2002'}
              <HighlightedText {...annotation} />
            </AppText>
          )}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          <HighlightedText {...number} />
          {formatNumberSuffix({ contact, phone })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  callTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 8,
    paddingLeft: 8,
  },
  position: { width: 20, marginRight: 6 },
  texts: { flex: 1, marginLeft: 12 },
  annotation: { lineHeight: 24 },
});
