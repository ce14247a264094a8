import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../components/theme/ThemeContext';

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const DELETE_DISTANCE = 96;

interface SwipeToDeleteProps {
  recordId: number;
  /** Zero at rest, negative while the row is displaced. */
  offset: SharedValue<number>;
  onDelete: (recordId: number) => void;
  children: ReactNode;
}

export function SwipeToDelete({
  recordId,
  offset,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list reuses a deleted row's component for another record.
  useLayoutEffect(() => offset.set(0), [offset, recordId]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-call-${recordId}`)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onUpdate(({ translationX }) => {
          offset.set(Math.min(translationX, 0));
        })
        .onEnd(({ translationX }, isCompleted) => {
          if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete, recordId);
          // Also after a delete, because the row stays if the delete fails.
          offset.set(withTiming(0));
        }),
    [offset, onDelete, recordId],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={slideStyle}>
          {children}
          <View style={styles.underlay}>
            <Icon name="trash-can-outline" color="destructive" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { overflow: 'hidden' },
  underlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: 28,
    backgroundColor: palette.destructiveContainer,
  },
}));
