import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import { getContactTitle } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { useNumberText } from '../shared/useNumberText';
import { useRunAction } from '../shared/useRunAction';
import { SlotGrid } from './SlotGrid';
import { SlotOptionsSheet } from './SlotOptionsSheet';
import { useAssignSlot } from './useAssignSlot';

/** Manages the slots. With an `assignment` parameter, it asks which slot takes that number. */
export function QuickDialScreen({
  navigation,
  route,
}: StackScreenProps<'QuickDial'>): ReactElement {
  const assignment = route.params?.assignment;
  const { t } = useTranslation();
  const { formatNumber } = useNumberText();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const assignSlot = useAssignSlot();
  const targetsBySlot = useAppStore('quickDial', (state) => state.targetsBySlot);
  const assignedContact = useAppStore(
    'contacts',
    (state) => assignment && state.contactsById.get(assignment.contactId),
  );
  const [optionsSlot, setOptionsSlot] = useState<number | null>(null);
  const optionsTarget = optionsSlot === null ? undefined : targetsBySlot.get(optionsSlot);

  async function chooseSlot(slot: number, contact: ContactSummary, number: string): Promise<void> {
    const previousContact = targetsBySlot.get(slot)?.contact;
    if (previousContact && previousContact.id !== contact.id) {
      const isConfirmed = await confirm({
        title: t('dialer.quickDial.replaceTitle', { slot, name: getContactTitle(previousContact) }),
        confirmLabel: t('dialer.quickDial.replace'),
      });
      if (!isConfirmed) return;
    }
    assignSlot(slot, contact, number);
  }

  function handlePressSlot(slot: number): void {
    if (assignedContact && assignment) {
      runAction(() => chooseSlot(slot, assignedContact, assignment.number));
    } else if (targetsBySlot.has(slot)) {
      setOptionsSlot(slot);
    } else {
      navigation.navigate('QuickDialContact', { slot });
    }
  }

  return (
    <Screen header={<StackHeader title={t('dialer.quickDial.title')} />}>
      <ContactsGate>
        <ScrollContent>
          <AppText color="secondaryText">
            {assignedContact && assignment
              ? t('dialer.quickDial.chooseSlot', {
                  name: getContactTitle(assignedContact),
                  number: formatNumber(assignment.number),
                })
              : t('dialer.quickDial.explanation')}
          </AppText>
          <SlotGrid targetsBySlot={targetsBySlot} onPressSlot={handlePressSlot} />
        </ScrollContent>
      </ContactsGate>
      {optionsSlot !== null && optionsTarget && (
        <SlotOptionsSheet
          slot={optionsSlot}
          target={optionsTarget}
          onClose={() => setOptionsSlot(null)}
        />
      )}
    </Screen>
  );
}
