import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { findFrequentContacts } from '../../services/calls/callHistory';
import { getContactTitle } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { ContactRow } from '../shared/ContactRow';
import { useNumberText } from '../shared/useNumberText';
import { DetailsButton } from './DetailsButton';
import { DialerHint } from './DialerHint';
import { useDialerCall } from './useDialerCall';

const MAX_FREQUENT_CONTACT_COUNT = 8;

/** What the dialer shows before anything is typed. */
export function Suggestions(): ReactElement {
  const { t } = useTranslation();
  const { describePhone } = useNumberText();
  const callNumber = useDialerCall();
  const calls = useAppStore('calls', (state) => state.calls);
  const frequentContacts = useMemo(
    () => findFrequentContacts(calls, MAX_FREQUENT_CONTACT_COUNT),
    [calls],
  );

  if (frequentContacts.length === 0) return <DialerHint />;
  return (
    <ScrollView>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
        {t('dialer.frequent')}
      </AppText>
      {frequentContacts.map(({ contact, phone }) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          subtitle={describePhone({ contact, phone })}
          action={
            <DetailsButton
              label={t('dialer.detailsOf', { name: getContactTitle(contact) })}
              getContactId={() => contact.id}
            />
          }
          onPress={() => callNumber(phone.number, contact.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
});
