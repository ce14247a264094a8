import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { CONTROL_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { DigitKey } from './DigitKey';
import { KEY_ROWS, KEY_SIZES, type KeySize } from './keypadLayout';
import { TouchDownButton } from './TouchDownButton';
import type { KeypadActions } from './useKeypadActions';

interface KeypadProps {
  size: KeySize;
  actions: KeypadActions;
  onHide: () => void;
}

export const Keypad = memo(function Keypad({ size, actions, onHide }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height, gap } = KEY_SIZES[size];
  const buttonFrame = { height, margin: gap / 2 };

  return (
    <View>
      {KEY_ROWS.map((definitions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {definitions.map((definition) => (
            <DigitKey
              key={definition.character}
              definition={definition}
              size={size}
              actions={actions}
            />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell}>
          <Touchable
            aria-label={t('dialer.keypad.hide')}
            onPress={onHide}
            style={[styles.button, buttonFrame]}
          >
            <Icon name="chevron-down" size={28} />
          </Touchable>
        </View>
        <View style={styles.cell}>
          <Touchable
            aria-label={t('dialer.call')}
            feedback="fade"
            onPress={actions.pressCall}
            style={[styles.button, styles.callButton, buttonFrame]}
          >
            <Icon name="phone" size={28} color="onCall" />
          </Touchable>
        </View>
        <TouchDownButton
          label={t('dialer.keypad.backspace')}
          size={size}
          isFilled={false}
          onPress={actions.pressBackspace}
          onLongPress={actions.holdBackspace}
        >
          <Icon name="backspace-outline" />
        </TouchDownButton>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CONTROL_RADIUS },
  callButton: { borderRadius: KEY_SIZES.full.height / 2, backgroundColor: palette.call },
}));
