import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { createStylesHook } from './theme/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths. For phone numbers and counts. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const useColorStyles = createStylesHook(({ isDark, ...colors }) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
});

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
