import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../components/theme/ThemeContext';
import { useImageUri } from '../shared/useImageUri';

export function CardThumbnail({ imageKey }: { imageKey: string }): ReactElement {
  const styles = useStyles();
  const uri = useImageUri(imageKey);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {/* Without `resize`, Android decodes each photo at its full size. */}
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  thumbnail: {
    width: 80,
    height: 52,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: palette.key,
  },
}));
