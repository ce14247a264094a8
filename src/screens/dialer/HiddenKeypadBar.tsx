import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { TypedNumber } from './TypedNumber';

export function HiddenKeypadBar({ onShow }: { onShow: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasInput = useAppStore('dialer', (state) => state.input !== '');
  return (
    <Touchable aria-label={t('dialer.keypad.show')} onPress={onShow} style={styles.bar}>
      <IconTile icon="dialpad" />
      {hasInput ? (
        <TypedNumber maxFontSize={26} />
      ) : (
        <AppText variant="button" color="accent" isCentered style={styles.label}>
          {t('dialer.keypad.show')}
        </AppText>
      )}
      <Icon name="chevron-up" size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: 20 },
  label: { flex: 1 },
});
