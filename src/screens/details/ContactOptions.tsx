import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NavigationRow } from '../../components/NavigationRow';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { isCallable } from '../../services/search/searchSection';
import { useAppStore } from '../../stores/StoresContext';
import { GroupMembershipSheet } from '../groups/GroupMembershipSheet';
import { DETAIL_SEPARATOR, useNumberText } from '../shared/useNumberText';
import { useCopyText } from '../shared/useCopyText';
import type { DetailItem } from './useDetailItems';

interface ContactOptionsProps {
  contact: ContactSummary;
  /** Listed in a sheet, as the alternative to a long press. */
  copyableItems: readonly DetailItem[];
  onDelete: () => void;
}

export function ContactOptions({
  contact,
  copyableItems,
  onDelete,
}: ContactOptionsProps): ReactElement {
  const navigation = useNavigation();
  const { t, formatLabel } = useTranslation();
  const { formatNumber } = useNumberText();
  const copyText = useCopyText();
  const groups = useAppStore('groups', (state) => state.groups);
  const targetsBySlot = useAppStore('quickDial', (state) => state.targetsBySlot);
  const [openSheet, setOpenSheet] = useState<'groups' | 'numbers' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const contactId = contact.id;
  const phones = contact.phones.filter(isCallable);
  const groupNames = groups
    .filter((group) => group.memberIds.includes(contactId))
    .map((group) => group.name);
  const slots = [...targetsBySlot]
    .filter(([, target]) => target.contact.id === contactId)
    .map(([slot]) => slot);
  const [firstPhone] = phones;

  function assignQuickDial(number: string): void {
    navigation.navigate('QuickDial', { assignment: { contactId, number } });
  }

  return (
    <>
      <RowCard>
        <NavigationRow
          icon="account-group-outline"
          title={t('details.groups')}
          subtitle={groupNames.join(DETAIL_SEPARATOR)}
          onPress={() => setOpenSheet('groups')}
        />
        {firstPhone && (
          <NavigationRow
            icon="dialpad"
            title={t('details.quickDial')}
            subtitle={slots
              .map((slot) => t('details.quickDialKey', { slot }))
              .join(DETAIL_SEPARATOR)}
            onPress={() =>
              phones.length > 1 ? setOpenSheet('numbers') : assignQuickDial(firstPhone.number)
            }
          />
        )}
        <NavigationRow
          icon="share-variant-outline"
          title={t('details.share')}
          onPress={() => navigation.navigate('Export', { contactIds: [contactId] })}
        />
        {copyableItems.length > 0 && (
          <NavigationRow
            icon="content-copy"
            title={t('details.copyDetail')}
            onPress={() => setOpenSheet('copy')}
          />
        )}
      </RowCard>
      <RowCard>
        <ListRow
          title={t('details.deleteContact')}
          titleColor="destructive"
          leading={<IconTile icon="trash-can-outline" tone="destructive" />}
          onPress={onDelete}
        />
      </RowCard>

      {openSheet === 'groups' && (
        <GroupMembershipSheet contactIds={[contactId]} onClose={closeSheet} />
      )}
      {openSheet === 'numbers' && (
        <ActionSheet
          title={t('dialer.quickDial.chooseNumber')}
          onClose={closeSheet}
          actions={phones.map(({ label, number }) => ({
            icon: 'phone-outline',
            label: formatNumber(number),
            description: formatLabel(label),
            onPress: () => assignQuickDial(number),
          }))}
        />
      )}
      {openSheet === 'copy' && (
        <ActionSheet
          title={t('details.copyDetail')}
          onClose={closeSheet}
          actions={copyableItems.map(({ icon, value, description }) => ({
            icon,
            label: value,
            description,
            onPress: () => copyText(value),
          }))}
        />
      )}
    </>
  );
}
