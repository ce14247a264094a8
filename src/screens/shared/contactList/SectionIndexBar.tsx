import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../components/theme/ThemeContext';
import { useTranslation } from '../../../components/TranslationContext';

export const INDEX_BAR_WIDTH = 28;

const MAX_LETTER_HEIGHT = 18;
const MIN_LEGIBLE_HEIGHT = 13;
const BUBBLE_SIZE = 56;

interface SectionIndexBarProps {
  letters: readonly string[];
  onSelectLetter: (letter: string) => void;
}

/** The A–Z strip. A screen reader adjusts it one letter at a time. */
export function SectionIndexBar({ letters, onSelectLetter }: SectionIndexBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const barPageY = useRef(0);
  const letterHeight = Math.min(MAX_LETTER_HEIGHT, availableHeight / letters.length);
  const labelInterval = Math.ceil(MIN_LEGIBLE_HEIGHT / letterHeight);

  function selectIndex(index: number): void {
    const letter = letters[index];
    if (!letter || (isDragging && index === selectedIndex)) return;
    setSelectedIndex(index);
    onSelectLetter(letter);
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.pageY - barPageY.current) / letterHeight);
    selectIndex(Math.max(0, Math.min(letters.length - 1, index)));
  }

  function startDrag(event: GestureResponderEvent): void {
    barPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    continueDrag(event);
    setIsDragging(true);
  }

  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
    >
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('contacts.sectionIndex')}
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={styles.bar}
      >
        {letters.map((letter, index) => (
          <View key={letter} style={[styles.letter, { height: letterHeight }]}>
            <AppText variant="caption" color="accent" allowFontScaling={false} selectable={false}>
              {index % labelInterval === 0 ? letter : '·'}
            </AppText>
          </View>
        ))}
        {isDragging && (
          <View style={[styles.bubble, { top: (selectedIndex + 0.5) * letterHeight }]}>
            <AppText variant="headline" color="onAccent" allowFontScaling={false}>
              {letters[selectedIndex]}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  column: {
    position: 'absolute',
    top: 8,
    bottom: 8,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: INDEX_BAR_WIDTH },
  letter: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    right: INDEX_BAR_WIDTH + 24,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    marginTop: -BUBBLE_SIZE / 2,
    borderRadius: BUBBLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
}));
