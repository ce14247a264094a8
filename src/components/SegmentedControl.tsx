import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              color={isSelected ? 'accent' : 'text'}
              isCentered
              maxFontSizeMultiplier={1.3}
              style={isSelected ? styles.selectedLabel : styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.isDark ? palette.key : palette.divider,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: CONTROL_RADIUS - 3,
  },
  selected: { backgroundColor: palette.isDark ? palette.background : palette.surface },
  label: { fontWeight: '500' },
  selectedLabel: { fontWeight: '600' },
}));
