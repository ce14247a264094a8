import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment, RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { ContactRow } from '../shared/ContactRow';
import { DraftRow } from './DraftRow';
import { CameraDeniedBanner, SourceButtons } from './SourceButtons';
import { useExistingContacts } from './useExistingContacts';
import type { ImageSources } from './useImageSources';

interface DraftListProps {
  openDrafts: ScanDraft[];
  savedDrafts: ScanDraft[];
  sources: ImageSources;
}

export function DraftList({ openDrafts, savedDrafts, sources }: DraftListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const existingContacts = useExistingContacts();
  const hasOpenDrafts = openDrafts.length > 0;
  const savedContacts = new Set(
    savedDrafts.flatMap((draft) => existingContacts.findContact(draft.fields) ?? []),
  );

  const header = (
    <View style={styles.header}>
      <CameraDeniedBanner sources={sources} />
      <SourceButtons sources={sources} />
      {hasOpenDrafts && <Section title={t('cardScan.draftCount', { count: openDrafts.length })} />}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      {hasOpenDrafts && <Section footnote={t('cardScan.reviewHint')} />}
      {savedContacts.size > 0 && (
        <Section title={t('cardScan.savedSection')}>
          <RowCard>
            {[...savedContacts].map((contact) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                trailing={<Icon name="check-circle" color="accent" />}
                onPress={() => navigation.navigate('ContactDetails', { contactId: contact.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </View>
  );

  return (
    <FlashList
      data={openDrafts}
      keyExtractor={(draft) => String(draft.id)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: draft, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === openDrafts.length - 1}>
          <DraftRow
            draft={draft}
            isDuplicate={existingContacts.findContact(draft.fields) !== null}
            onPress={() => navigation.navigate('CardDraft', { draftId: draft.id })}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN, paddingTop: 4 },
  header: { gap: 16, paddingBottom: 8 },
  footer: { gap: 16, paddingTop: 8 },
});
