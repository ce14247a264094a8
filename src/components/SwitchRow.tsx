import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { createStylesHook } from './theme/ThemeContext';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ icon, isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      leading={icon && <IconTile icon={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { width: 48, height: 28, borderRadius: 14, padding: 4, backgroundColor: palette.divider },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: palette.secondaryText },
  thumbOn: { backgroundColor: palette.onAccent },
}));
