import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import { useContactActions } from './useContactActions';
import { useCopyText } from './useCopyText';

type NumberActions = Record<'createContact' | 'addToContact' | 'sendText' | 'copy', SheetAction>;

/** What can be done with a typed or called number, as rows for a sheet or a list. */
export function useNumberActions(phoneNumber: string): NumberActions {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { sendText } = useContactActions();
  const copyText = useCopyText();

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
      onPress: () => copyText(phoneNumber),
    },
  };
}
