import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { usePalette } from './theme/ThemeContext';
import { TONE_COLORS, type Tone } from './theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

/** A small, non-interactive label such as a tag. */
export function Badge({ label, tone = 'accent' }: BadgeProps): ReactElement {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[container] }]}>
      <AppText variant="label" color={content} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: 8, paddingHorizontal: 8, paddingVertical: 2 },
});
