import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactPhone } from '../../services/calls/phoneDirectory';
import { getContactTitle } from '../../services/names/displayName';
import { useStores } from '../../stores/StoresContext';
import { useContactActions } from '../shared/useContactActions';
import { useNumberText } from '../shared/useNumberText';
import { useRunAction } from '../shared/useRunAction';

interface SlotOptionsSheetProps {
  slot: number;
  target: ContactPhone;
  onClose: () => void;
}

export function SlotOptionsSheet({ slot, target, onClose }: SlotOptionsSheetProps): ReactElement {
  const { contact, phone } = target;
  const navigation = useNavigation();
  const { quickDial } = useStores();
  const { t } = useTranslation();
  const { describePhone } = useNumberText();
  const { callNumber } = useContactActions();
  const runAction = useRunAction();

  function clearSlot(): void {
    const assignment = { slot, contactId: contact.id, number: phone.number };
    quickDial.getState().clearSlot(slot);
    showToast(t('dialer.quickDial.removed', { slot }), {
      label: t('common.undo'),
      onPress: () => runAction(() => quickDial.getState().assignSlot(assignment)),
    });
  }

  return (
    <ActionSheet
      title={getContactTitle(contact)}
      message={describePhone(target)}
      onClose={onClose}
      actions={[
        {
          icon: 'phone-outline',
          label: t('dialer.call'),
          onPress: () => callNumber(phone.number, contact.id),
        },
        {
          icon: 'account-switch-outline',
          label: t('dialer.quickDial.change'),
          onPress: () => navigation.navigate('QuickDialContact', { slot }),
        },
        {
          icon: 'close',
          label: t('common.remove'),
          isDestructive: true,
          onPress: () => runAction(clearSlot),
        },
      ]}
    />
  );
}
