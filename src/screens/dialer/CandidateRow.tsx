import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HighlightedText } from '../../components/HighlightedText';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../components/TranslationContext';
import type { Candidate } from '../../services/search/searchByDigits';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { ContactAvatar } from '../shared/ContactAvatar';
import { useNumberText } from '../shared/useNumberText';
import { DetailsButton } from './DetailsButton';
import { useDialerCall } from './useDialerCall';

interface RowIndexProps {
  index: number;
}

/**
 * Shows whichever candidate is at `index`. Only the parts that differ between candidates subscribe
 * to the store, so a key press re-renders text and not the row around it.
 */
export const CandidateRow = memo(function CandidateRow({ index }: RowIndexProps): ReactElement {
  const { dialer } = useStores();
  const { t } = useTranslation();
  const callNumber = useDialerCall();

  function callCandidate(): void {
    const candidate = dialer.getState().candidates[index];
    if (candidate) callNumber(candidate.phone.number, candidate.contact.id);
  }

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
            {index + 1}
          </AppText>
          <CandidateAvatar index={index} />
        </View>
      }
      title={<CandidateTitle index={index} />}
      subtitle={<CandidateNumber index={index} />}
      action={
        <DetailsButton
          label={t('dialer.detailsOfCandidate', { position: index + 1 })}
          getContactId={() => dialer.getState().candidates[index]?.contact.id}
        />
      }
      onPress={callCandidate}
    />
  );
});

function useCandidate(index: number): Candidate | undefined {
  return useAppStore('dialer', (state) => state.candidates[index]);
}

function CandidateAvatar({ index }: RowIndexProps): ReactElement | null {
  const contact = useAppStore('dialer', (state) => state.candidates[index]?.contact);
  return contact ? <ContactAvatar contact={contact} /> : null;
}

function CandidateTitle({ index }: RowIndexProps): ReactElement | null {
  const candidate = useCandidate(index);
  if (!candidate) return null;
  const { title, number, detail, spelling } = candidate;
  // The matched nickname or company is why the row is listed, so it outranks the pinyin.
  const annotation = detail ?? spelling;
  return (
    <>
      <HighlightedText {...(title.text ? title : number)} />
      {annotation && (
        <AppText variant="secondary" color="secondaryText" style={styles.annotation}>
          {'\u2002'}
          <HighlightedText {...annotation} />
        </AppText>
      )}
    </>
  );
}

function CandidateNumber({ index }: RowIndexProps): ReactElement | null {
  const candidate = useCandidate(index);
  const { formatNumberSuffix } = useNumberText();
  if (!candidate) return null;
  return (
    <>
      <HighlightedText {...candidate.number} />
      {formatNumberSuffix(candidate)}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -8 },
  position: { width: 20 },
  annotation: { lineHeight: 24 },
});
