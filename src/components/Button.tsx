import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/ThemeContext';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  tonal: { fill: 'accentContainer', content: 'accent' },
  text: { fill: null, content: 'accent' },
  destructive: { fill: 'destructiveContainer', content: 'destructive' },
  destructiveText: { fill: null, content: 'destructive' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      feedback={fill ? 'fade' : 'tint'}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        (isCompact || !fill) && styles.compact,
        !fill && styles.unfilled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="button"
        color={content}
        isCentered
        maxFontSizeMultiplier={fill ? 2 : 1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16 },
  unfilled: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
