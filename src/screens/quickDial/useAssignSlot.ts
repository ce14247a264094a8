import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { getContactTitle } from '../../services/names/displayName';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

/** Returns a function that assigns a slot, says so, and leaves the screen. */
export function useAssignSlot(): (slot: number, contact: ContactSummary, number: string) => void {
  const navigation = useNavigation();
  const { quickDial } = useStores();
  const { t } = useTranslation();
  const runAction = useRunAction();

  return (slot, contact, number) =>
    runAction(() => {
      quickDial.getState().assignSlot({ slot, contactId: contact.id, number });
      showToast(t('dialer.quickDial.assigned', { slot, name: getContactTitle(contact) }));
      navigation.goBack();
    });
}
