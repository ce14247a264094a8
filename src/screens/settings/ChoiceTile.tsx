import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A picture of the option, with a corner radius of 20. */
  children: ReactNode;
}

export function ChoiceTile({
  label,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="fade"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {children}
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check" size={16} color="onAccent" />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'accent' : 'secondaryText'}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: { alignItems: 'center', gap: 6 },
  frame: { padding: 3, borderWidth: 2, borderRadius: 25, borderColor: 'transparent' },
  selectedFrame: { borderColor: palette.accent },
  check: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 4,
    borderRadius: 12,
    backgroundColor: palette.accent,
  },
}));
