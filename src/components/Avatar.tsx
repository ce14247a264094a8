import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { Icon } from './Icon';
import { getAvatarColors } from './theme/avatarColors';
import { FONT_FAMILY } from './theme/metrics';
import { usePalette } from './theme/ThemeContext';

interface AvatarProps {
  /** Selects the hue. */
  name: string;
  /** When empty, a person icon is shown. */
  initials: string;
  photoUri?: string | null;
  size?: number;
}

export function Avatar({ name, initials, photoUri, size = 44 }: AvatarProps): ReactElement {
  const palette = usePalette();
  const colors = getAvatarColors(name, palette.isDark);
  const backgroundColor = initials ? colors.fill : palette.divider;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: colors.text, fontSize: Math.round(size * 0.36) }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={Math.round(size * 0.56)} />
      )}
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: FONT_FAMILY, fontWeight: '600' },
});
