import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useServices, useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import type { KeyDefinition } from './keypadLayout';
import { useDialerCall } from './useDialerCall';

export interface KeypadActions {
  pressKey: (character: string) => void;
  /** Follows the `pressKey` of the same touch, and replaces the character that it typed. */
  holdKey: (definition: KeyDefinition) => void;
  pressBackspace: () => void;
  holdBackspace: () => void;
  pressCall: () => void;
  paste: () => void;
}

/** The actions read the stores when they run, so typing never changes their identity. */
export function useKeypadActions(): KeypadActions {
  const navigation = useNavigation();
  const { contacts, dialer, quickDial, settings } = useStores();
  const { haptics } = useServices();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const callNumber = useDialerCall();

  return useMemo<KeypadActions>(() => {
    const { deleteLastCharacter, pasteNumber, recallLastNumber, setInput, typeCharacter } =
      dialer.getState();

    function playHaptic(effect: keyof typeof haptics): void {
      if (settings.getState().hapticsEnabled) haptics[effect]();
    }

    async function dialSlot(slot: number): Promise<void> {
      const target = quickDial.getState().targetsBySlot.get(slot);
      if (target) return callNumber(target.phone.number, target.contact.id);
      const shouldAssign = await confirm({
        title: t('dialer.quickDial.offerTitle', { slot }),
        message: t('dialer.quickDial.offerMessage', { slot }),
        confirmLabel: t('dialer.chooseContact'),
      });
      if (shouldAssign) navigation.navigate('QuickDialContact', { slot });
    }

    return {
      pressKey(character) {
        playHaptic('playKeyPress');
        typeCharacter(character);
      },

      holdKey({ character, alternate }) {
        const { input } = dialer.getState();
        // The other thumb may have typed since this key went down.
        if (alternate && input.endsWith(character)) {
          playHaptic('playLongPress');
          setInput(input.slice(0, -1) + alternate);
        } else if (input === character && contacts.getState().status === 'ready') {
          playHaptic('playLongPress');
          setInput('');
          runAction(() => dialSlot(Number(character)));
        }
      },

      pressBackspace() {
        playHaptic('playKeyPress');
        deleteLastCharacter();
      },

      holdBackspace() {
        playHaptic('playLongPress');
        setInput('');
      },

      pressCall() {
        playHaptic('playKeyPress');
        const { input } = dialer.getState();
        if (input !== '') callNumber(input);
        else if (!recallLastNumber()) showToast(t('dialer.keypad.nothingToRecall'));
      },

      paste: () =>
        runAction(async () => {
          if (!(await pasteNumber())) showToast(t('dialer.keypad.nothingToPaste'));
        }),
    };
  }, [
    callNumber,
    confirm,
    contacts,
    dialer,
    haptics,
    navigation,
    quickDial,
    runAction,
    settings,
    t,
  ]);
}
