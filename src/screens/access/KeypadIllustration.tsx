import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { CARD_RADIUS, CONTROL_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';

const TYPED_DIGITS = '98';

const KEYS = [
  { digit: '7', letters: 'PQRS' },
  { digit: '8', letters: 'TUV' },
  { digit: '9', letters: 'WXYZ' },
];

/** Names whose initials are on the keys of `TYPED_DIGITS`. */
const EXAMPLES = [
  { initials: 'ZT', prefix: '', text: 'Zack Taylor', initialOffsets: [0, 5] },
  { initials: '涛', prefix: '王涛  ', text: 'wang tao', initialOffsets: [0, 5] },
];

export function KeypadIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      {EXAMPLES.map(({ initials, prefix, text, initialOffsets }) => (
        <View key={text} style={styles.example}>
          <Avatar name={text} initials={initials} size={40} />
          <AppText variant="row" allowFontScaling={false}>
            {prefix}
            <HighlightedText
              text={text}
              ranges={initialOffsets.map((start) => ({ start, end: start + 1 }))}
            />
          </AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="headline" isCentered isNumeric allowFontScaling={false}>
        {TYPED_DIGITS}
      </AppText>
      <View style={styles.keyRow}>
        {KEYS.map(({ digit, letters }) => {
          const isPressed = TYPED_DIGITS.includes(digit);
          const color = isPressed ? 'onAccent' : 'secondaryText';
          return (
            <View key={digit} style={[styles.key, isPressed && styles.pressedKey]}>
              <AppText variant="title" color={color} allowFontScaling={false}>
                {digit}
              </AppText>
              <AppText variant="caption" color={color} allowFontScaling={false}>
                {letters}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: 12,
    marginVertical: 4,
    padding: 16,
    borderRadius: CARD_RADIUS + 8,
    backgroundColor: palette.surface,
  },
  example: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  keyRow: { flexDirection: 'row', gap: 8 },
  key: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.key,
  },
  pressedKey: { backgroundColor: palette.accent },
}));
