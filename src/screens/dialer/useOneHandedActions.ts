import type { SheetAction } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import type { Settings } from '../../services/settings/settings';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

interface OneHandedActions {
  /** Turns one-handed mode on or off. */
  toggle: SheetAction;
  switchSide: SheetAction;
}

export function useOneHandedActions(): OneHandedActions {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const side = useAppStore('settings', (state) => state.oneHanded);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  function selectSide(oneHanded: Settings['oneHanded']): () => void {
    return () => runAction(() => updateSettings({ oneHanded }));
  }

  return {
    toggle:
      side === 'off'
        ? {
            icon: 'hand-back-right-outline',
            label: t('dialer.keypad.oneHanded'),
            onPress: selectSide('right'),
          }
        : {
            icon: 'arrow-expand-horizontal',
            label: t('dialer.keypad.fullWidth'),
            onPress: selectSide('off'),
          },
    switchSide:
      side === 'left'
        ? {
            icon: 'chevron-right',
            label: t('dialer.keypad.moveRight'),
            onPress: selectSide('right'),
          }
        : { icon: 'chevron-left', label: t('dialer.keypad.moveLeft'), onPress: selectSide('left') },
  };
}
