import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { CARD_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { useImageUri } from '../shared/useImageUri';
import { CARD_ASPECT_RATIO } from './CardGuide';

const PORTRAIT_ASPECT_RATIO = 3 / 4;

/** Shows the middle of the photo, where the camera's guide puts the card. A press shows all of it. */
export function CardPhoto({ imageKey }: { imageKey: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const uri = useImageUri(imageKey);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-label={t(isExpanded ? 'cardScan.showCroppedPhoto' : 'cardScan.showWholePhoto')}
      feedback="fade"
      onPress={() => setIsExpanded(!isExpanded)}
      style={[
        styles.frame,
        { aspectRatio: isExpanded ? PORTRAIT_ASPECT_RATIO : CARD_ASPECT_RATIO },
      ]}
    >
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={isExpanded ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.indicator}>
        <Icon name={isExpanded ? 'arrow-collapse' : 'arrow-expand'} size={16} color="text" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    width: '100%',
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.divider,
  },
  indicator: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    padding: 7,
    borderRadius: 15,
    backgroundColor: palette.surface,
  },
}));
