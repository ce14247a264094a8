import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { CONTROL_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { KEY_SIZES, type KeySize } from './keypadLayout';

const LONG_PRESS_DURATION_MS = 500;
const MAX_DRIFT_DISTANCE = 24;
const RELEASE_FADE_MS = 160;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress' }];

interface TouchDownButtonProps {
  label: string;
  hint?: string;
  size: KeySize;
  isFilled: boolean;
  /** Runs as soon as a finger lands. */
  onPress: () => void;
  /** Runs after `onPress`, when the finger stays down. */
  onLongPress: () => void;
  children: ReactNode;
}

/**
 * A key that acts on touch down.
 *
 * React Native grants touches to one responder at a time, which drops a key when two thumbs
 * overlap, so fingers go to a gesture handler per key. The outer Pressable serves screen readers
 * and keyboards. The inner one keeps touches from reaching it, where they would type a second time.
 */
export function TouchDownButton({
  label,
  hint,
  size,
  isFilled,
  onPress,
  onLongPress,
  children,
}: TouchDownButtonProps): ReactElement {
  const styles = useStyles();
  const { height, gap } = KEY_SIZES[size];
  const highlightOpacity = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  const touch = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`key-${label}`)
        .runOnJS(true)
        .minDuration(LONG_PRESS_DURATION_MS)
        .maxDistance(MAX_DRIFT_DISTANCE)
        .onBegin(() => {
          highlightOpacity.set(1);
          onPress();
        })
        .onStart(() => onLongPress())
        .onFinalize(() => highlightOpacity.set(withTiming(0, { duration: RELEASE_FADE_MS }))),
    [highlightOpacity, label, onLongPress, onPress],
  );

  function pressAndHold(): void {
    onPress();
    onLongPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={pressAndHold}
      onAccessibilityTap={onPress}
      onPress={onPress}
      onLongPress={pressAndHold}
      style={styles.cell}
    >
      <Pressable accessible={false} tabIndex={-1} cancelable={false} android_disableSound>
        <GestureDetector gesture={touch}>
          {/* The padding belongs to the key, so a touch between two keys is not lost. */}
          <View collapsable={false} style={{ padding: gap / 2 }}>
            <View style={[styles.face, isFilled && styles.filled, { height }]}>
              <Animated.View style={[styles.highlight, highlightStyle]} />
              {children}
            </View>
          </View>
        </GestureDetector>
      </Pressable>
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: CONTROL_RADIUS },
  filled: { backgroundColor: palette.key },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.accentContainer,
  },
}));
