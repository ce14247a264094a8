import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/ThemeContext';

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
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
