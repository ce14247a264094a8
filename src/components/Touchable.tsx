import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from './theme/metrics';
import { usePalette } from './theme/ThemeContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `tint` suits transparent controls; `fade` suits controls with a fill of their own. */
  feedback?: 'tint' | 'fade';
}

/** A `Pressable` that shows its pressed and disabled states. */
export function Touchable({ style, feedback = 'tint', ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  const pressedStyle = feedback === 'tint' ? { backgroundColor: palette.pressed } : styles.faded;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
