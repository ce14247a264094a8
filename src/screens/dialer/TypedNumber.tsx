import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDialString } from '../../services/calls/dialString';
import { useAppStore } from '../../stores/StoresContext';

const MIN_FONT_SIZE = 18;
/** The widest dial character of Inter's tabular set, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.65;
/** Spaces and brackets, as a share of a digit's width. */
const NARROW_CHARACTER_SHARE = 0.5;
/** Used until the first layout. */
const ESTIMATED_WIDTH = 270;

/** Shrinks a long number to fit, then drops its start, so the newest digit always shows. */
function fitNumber(
  text: string,
  width: number,
  maxFontSize: number,
): { text: string; fontSize: number } {
  const narrowCount = text.replace(/[^ ()]/g, '').length;
  const digitWidths = text.length - narrowCount * (1 - NARROW_CHARACTER_SHARE);
  const fontSize = Math.floor(width / (digitWidths * CHARACTER_WIDTH_RATIO));
  if (fontSize >= MIN_FONT_SIZE) return { text, fontSize: Math.min(fontSize, maxFontSize) };
  const visibleLength = Math.floor(width / (MIN_FONT_SIZE * CHARACTER_WIDTH_RATIO)) - 2;
  return { text: `…${text.slice(-visibleLength)}`, fontSize: MIN_FONT_SIZE };
}

export function TypedNumber({ maxFontSize }: { maxFontSize: number }): ReactElement {
  const input = useAppStore('dialer', (state) => state.input);
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const [width, setWidth] = useState(0);
  const number = formatDialString(input, defaultRegion);
  const { text, fontSize } = fitNumber(number, width || ESTIMATED_WIDTH, maxFontSize);

  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        testID="typed-number"
        aria-live="polite"
        variant="display"
        isCentered
        isNumeric
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="head"
        style={{ fontSize }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
