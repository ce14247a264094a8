import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { KEY_SIZES, type KeySize } from './keypadLayout';
import { KeypadOptionsSheet } from './KeypadOptionsSheet';
import { SaveNumberSheet } from './SaveNumberSheet';
import { TypedNumber } from './TypedNumber';
import { useOneHandedActions } from './useOneHandedActions';

const MAX_FONT_SIZES = { full: TEXT_STYLES.display.fontSize, compact: 28 };

interface NumberBarProps {
  size: KeySize;
  onPaste: () => void;
}

/** The row above the keys: the typed number, or Paste while nothing is typed. */
export function NumberBar({ size, onPaste }: NumberBarProps): ReactElement {
  const { t } = useTranslation();
  const hasInput = useAppStore('dialer', (state) => state.input !== '');
  const isOneHanded = useAppStore('settings', (state) => state.oneHanded !== 'off');
  const { toggle } = useOneHandedActions();
  const [openSheet, setOpenSheet] = useState<'save' | 'options' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={[styles.bar, { height: KEY_SIZES[size].displayHeight }]}>
      <View style={styles.leading}>
        {hasInput && (
          <IconButton
            icon="account-plus-outline"
            label={t('dialer.saveNumber')}
            color="secondaryText"
            onPress={() => setOpenSheet('save')}
          />
        )}
        {!hasInput && !isOneHanded && <IconButton {...toggle} color="secondaryText" />}
      </View>
      {hasInput ? (
        <TypedNumber maxFontSize={MAX_FONT_SIZES[size]} />
      ) : (
        <Button
          variant="text"
          icon="content-paste"
          label={t('dialer.keypad.paste')}
          onPress={onPaste}
        />
      )}
      <IconButton
        icon="dots-horizontal"
        label={t('dialer.keypad.options')}
        color="secondaryText"
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'save' && <SaveNumberSheet onClose={closeSheet} />}
      {openSheet === 'options' && <KeypadOptionsSheet onPaste={onPaste} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  leading: { width: TOUCH_TARGET_SIZE },
});
