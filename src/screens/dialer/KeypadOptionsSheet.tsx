import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useOneHandedActions } from './useOneHandedActions';

interface KeypadOptionsSheetProps {
  onPaste: () => void;
  onClose: () => void;
}

/** Offers everything that a long press on a key does. */
export function KeypadOptionsSheet({ onPaste, onClose }: KeypadOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { typeCharacter, setInput } = useStores().dialer.getState();
  const hasInput = useAppStore('dialer', (state) => state.input !== '');
  const { toggle } = useOneHandedActions();

  const addPlus: SheetAction = {
    icon: 'plus',
    label: t('dialer.keypad.addPlus'),
    description: t('dialer.keypad.addPlusDescription'),
    onPress: () => typeCharacter('+'),
  };
  const inputActions: SheetAction[] = [
    {
      icon: 'timer-outline',
      label: t('dialer.keypad.addPause'),
      description: t('dialer.keypad.addPauseDescription'),
      onPress: () => typeCharacter(','),
    },
    {
      icon: 'pause',
      label: t('dialer.keypad.addWait'),
      description: t('dialer.keypad.addWaitDescription'),
      onPress: () => typeCharacter(';'),
    },
    { icon: 'content-paste', label: t('dialer.keypad.paste'), onPress: onPaste },
    { icon: 'backspace-outline', label: t('dialer.keypad.clear'), onPress: () => setInput('') },
  ];
  const openQuickDial: SheetAction = {
    icon: 'lightning-bolt-outline',
    label: t('dialer.quickDial.title'),
    onPress: () => navigation.navigate('QuickDial'),
  };

  return (
    <ActionSheet
      title={t('dialer.keypad.options')}
      actions={[addPlus, ...(hasInput ? inputActions : [openQuickDial]), toggle]}
      onClose={onClose}
    />
  );
}
