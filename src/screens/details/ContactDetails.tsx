import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { ContactCallsSection } from '../recents/ContactCallsSection';
import { useContactRecord } from '../shared/useContactRecord';
import { ContactHeading } from './ContactHeading';
import { ContactOptions } from './ContactOptions';
import { DetailRow } from './DetailRow';
import { NicknameCard } from './NicknameCard';
import { QuickActions } from './QuickActions';
import { useDetailItems, type DetailItem } from './useDetailItems';

interface ContactDetailsProps {
  contact: ContactSummary;
  onDelete: () => void;
}

/** Shows the summary at once, and the photo, birthday and tags when they have been read. */
export function ContactDetails({ contact, onDelete }: ContactDetailsProps): ReactElement {
  const { t } = useTranslation();
  const revision = useAppStore('contacts', (state) => state.revision);
  const result = useContactRecord(contact.id, revision);
  const record = result.status === 'ready' ? result.value : null;
  const { headingItems, channelItems, otherItems } = useDetailItems(
    contact,
    record?.contact.birthday ?? null,
  );

  return (
    <ScrollContent>
      <ContactHeading contact={contact} photoUri={record?.contact.imageUri} />
      <QuickActions contact={contact} />
      {result.status === 'error' && (
        <Banner
          tone="warning"
          message={t('details.partlyLoaded')}
          action={{ label: t('common.retry'), onPress: result.retry }}
        />
      )}
      <DetailCard items={channelItems} />
      <NicknameCard contact={contact} appliedTags={record?.appliedTags ?? []} />
      <DetailCard items={otherItems} />
      <ContactCallsSection contact={contact} />
      <ContactOptions
        contact={contact}
        copyableItems={[...channelItems, ...otherItems, ...headingItems]}
        onDelete={onDelete}
      />
    </ScrollContent>
  );
}

function DetailCard({ items }: { items: readonly DetailItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <RowCard>
      {items.map((item, index) => (
        <DetailRow key={index} item={item} />
      ))}
    </RowCard>
  );
}
