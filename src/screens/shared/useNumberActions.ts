import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '../../components/ActionSheet';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useServices } from '../../stores/StoresContext';
import { useContactActions } from './useContactActions';
import { useRunAction } from './useRunAction';

type NumberActions = Record<'createContact' | 'addToContact' | 'sendText' | 'copy', SheetAction>;

/** What can be done with a typed or called number, as rows for a sheet or a list. */
export function useNumberActions(phoneNumber: string): NumberActions {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { t } = useTranslation();
  const { sendText } = useContactActions();
  const runAction = useRunAction();

  return {
    createContact: {
      icon: 'account-plus-outline',
      label: t('dialer.createContact'),
      onPress: () => navigation.navigate('ContactEditor', { phoneNumber }),
    },
    addToContact: {
      icon: 'account-edit-outline',
      label: t('dialer.addToContact'),
      onPress: () => navigation.navigate('AddToContact', { phoneNumber }),
    },
    sendText: {
      icon: 'message-outline',
      label: t('dialer.text'),
      onPress: () => sendText(phoneNumber),
    },
    copy: {
      icon: 'content-copy',
      label: t('dialer.copyNumber'),
      onPress: () =>
        runAction(async () => {
          await clipboard.writeText(phoneNumber);
          showToast(t('common.copied'));
        }),
    },
  };
}
