import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from './theme/ThemeContext';
import { TONE_COLORS, type Tone } from './theme/tones';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 36, tone = 'accent' }: IconTileProps): ReactElement {
  const { container, content } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[container];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
