import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useTranslation } from '../../components/TranslationContext';
import type { ImageSources } from './useImageSources';

interface SourceButtonsProps {
  sources: ImageSources;
  /** Stacks the buttons and fills the first. Otherwise they share a row. */
  isMainAction?: boolean;
}

export function SourceButtons({ sources, isMainAction = false }: SourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { canUseCamera, canUseLibrary } = sources;
  const layoutProps = isMainAction ? {} : { isCompact: true, style: styles.rowButton };
  return (
    <View style={isMainAction ? styles.column : styles.row}>
      {canUseCamera && (
        <Button
          {...layoutProps}
          variant={isMainAction ? 'primary' : 'tonal'}
          icon="camera-outline"
          label={t('cardScan.takePhotos')}
          onPress={sources.openCamera}
        />
      )}
      {canUseLibrary && (
        <Button
          {...layoutProps}
          variant={isMainAction && !canUseCamera ? 'primary' : 'tonal'}
          icon="image-multiple-outline"
          label={t('cardScan.choosePhotos')}
          onPress={sources.openLibrary}
        />
      )}
    </View>
  );
}

/** Explains why the camera is not offered. Renders nothing when it is. */
export function CameraDeniedBanner({ sources }: { sources: ImageSources }): ReactElement | null {
  const { t } = useTranslation();
  if (sources.canUseCamera) return null;
  return (
    <Banner
      icon="camera-off-outline"
      message={t(sources.canUseLibrary ? 'cardScan.cameraDenied' : 'cardScan.deniedTitle')}
      action={{ label: t('common.openSettings'), onPress: sources.openSettings }}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1 },
});
