import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { LabeledAction } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { CONTROL_RADIUS } from './theme/metrics';
import { usePalette } from './theme/ThemeContext';
import { TONE_COLORS, type Tone } from './theme/tones';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: LabeledAction;
}

export function Banner({
  message,
  icon = 'information-outline',
  tone = 'accent',
  action,
}: BannerProps): ReactElement {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: usePalette()[container] }]}>
      <Icon name={icon} size={20} color={content} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { maxWidth: '45%', marginHorizontal: -10 },
});
