import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TOUCH_TARGET_SIZE } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Set it for one of several exclusive filters; omit it for an action. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? 'onAccent' : 'accent'} />}
        <AppText variant="secondary" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: 220,
    paddingHorizontal: 16,
    borderRadius: 17,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accent },
  label: { flexShrink: 1, fontWeight: '500' },
}));
