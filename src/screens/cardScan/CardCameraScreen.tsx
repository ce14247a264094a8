import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { CARD_RADIUS, SCREEN_MARGIN } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { MAX_IMAGES_PER_SCAN } from '../../services/cardScan/scanDraft';
import type { ViewfinderHandle } from '../../services/platform/images';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { CardGuide } from './CardGuide';
import { CardThumbnail } from './CardThumbnail';
import { useAddImages } from './useAddImages';

/** The guide lies over the live image, so its colours do not follow the theme. */
const OVERLAY_COLORS = { backdrop: '#000000', content: '#FFFFFF', scrim: 'rgba(0, 0, 0, 0.7)' };

export function CardCameraScreen({ navigation }: StackScreenProps<'CardCamera'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const runAction = useRunAction();
  const addImages = useAddImages();
  const lastImageKey = useAppStore('cardScan', (state) => state.drafts.at(-1)?.imageKey);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isCapturing, setIsCapturing] = useState(false);
  const [photoCount, setPhotoCount] = useState(0);
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    if (photoCount >= MAX_IMAGES_PER_SCAN) {
      showToast(t('cardScan.overLimit', { limit: MAX_IMAGES_PER_SCAN }));
      return;
    }
    haptics.playKeyPress();
    setIsCapturing(true);
    try {
      const addedCount = await addImages([await viewfinderRef.current.takePhoto()]);
      setPhotoCount((count) => count + addedCount);
    } finally {
      setIsCapturing(false);
    }
  }

  const header = <StackHeader title={t('cardScan.takePhotos')} />;
  if (status === 'failed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="camera-off-outline"
          tone="destructive"
          title={t('cardScan.cameraFailedTitle')}
          message={t('cardScan.cameraFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => setStatus('starting') }}
        />
      </Screen>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <View style={styles.lastPhoto}>
        {photoCount > 0 && lastImageKey && (
          <>
            <CardThumbnail imageKey={lastImageKey} />
            <AppText aria-live="polite" variant="label" color="secondaryText" isNumeric>
              {t('cardScan.photoCount', { count: photoCount })}
            </AppText>
          </>
        )}
      </View>
      <Touchable
        aria-label={t('cardScan.shutter')}
        feedback="fade"
        disabled={status !== 'ready' || isCapturing}
        onPress={() => runAction(takePhoto)}
        style={styles.shutter}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <View style={styles.done}>
        <Button
          variant="tonal"
          isCompact
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header} footer={controls}>
      <View style={styles.viewfinder}>
        <camera.Viewfinder ref={viewfinderRef} onReady={handleReady} onError={handleError} />
        <CardGuide color={OVERLAY_COLORS.content} style={styles.guide} />
        <View style={styles.hint}>
          <AppText variant="secondary" isCentered style={styles.hintText}>
            {t('cardScan.cameraHint')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.backdrop,
  },
  guide: { width: '92%' },
  hint: {
    position: 'absolute',
    bottom: 20,
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  hintText: { color: OVERLAY_COLORS.content },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 80 },
  lastPhoto: { flex: 1, alignItems: 'flex-start', gap: 4 },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: 38,
    borderWidth: 3,
    borderColor: palette.accent,
  },
  shutterFill: { flex: 1, borderRadius: 31, backgroundColor: palette.accent },
  done: { flex: 1, alignItems: 'flex-end' },
}));
