import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTranslation } from '../../components/TranslationContext';
import type { KeyDefinition, KeySize } from './keypadLayout';
import { TouchDownButton } from './TouchDownButton';
import type { KeypadActions } from './useKeypadActions';

const SYMBOL_LABEL_KEYS = { '*': 'dialer.keypad.star', '#': 'dialer.keypad.pound' } as const;

interface DigitKeyProps {
  definition: KeyDefinition;
  size: KeySize;
  actions: KeypadActions;
}

export function DigitKey({ definition, size, actions }: DigitKeyProps): ReactElement {
  const { character, caption, alternate } = definition;
  const { t } = useTranslation();
  const isSymbol = character === '*' || character === '#';
  const isCompact = size === 'compact';

  return (
    <TouchDownButton
      isFilled
      size={size}
      label={isSymbol ? t(SYMBOL_LABEL_KEYS[character]) : character}
      hint={alternate ? undefined : caption.split('').join(' ')}
      onPress={() => actions.pressKey(character)}
      onLongPress={() => actions.holdKey(definition)}
    >
      <View style={isCompact ? styles.inline : styles.stacked}>
        {character === '*' ? (
          // The font's asterisk is a small superscript.
          <View style={styles.asterisk}>
            <Icon name="asterisk" size={isCompact ? 16 : 19} color="text" />
          </View>
        ) : (
          <AppText
            allowFontScaling={false}
            isNumeric
            style={[styles.character, isCompact && styles.compactCharacter]}
          >
            {character}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="secondaryText"
          allowFontScaling={false}
          style={[
            isCompact ? styles.inlineCaption : styles.stackedCaption,
            alternate !== undefined && styles.symbolCaption,
          ]}
        >
          {caption}
        </AppText>
      </View>
    </TouchDownButton>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  character: { fontSize: 26, lineHeight: 30, fontWeight: '500' },
  asterisk: { height: 30, justifyContent: 'center' },
  compactCharacter: { fontSize: 23 },
  stackedCaption: { height: 14, letterSpacing: 1.2 },
  inlineCaption: { width: 36, letterSpacing: 0.3 },
  symbolCaption: { fontSize: 14, letterSpacing: 0 },
});
