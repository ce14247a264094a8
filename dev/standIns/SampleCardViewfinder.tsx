import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '../../src/services/platform/images';
import { CAMERA_CARD_PHOTOS } from '../cardScan/cameraCards';
import { DESK_COLOR, PHOTO_HEIGHT, PHOTO_WIDTH } from '../cardScan/drawCardPhoto';

async function rasterizeImage(imageUri: string): Promise<string> {
  const image = document.createElement('img');
  image.src = imageUri;
  await image.decode();
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

/** Shows a drawn business card as the live image. After each photo, the next card is laid down. */
export function SampleCardViewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const [photoCount, setPhotoCount] = useState(0);
  const svg = CAMERA_CARD_PHOTOS[photoCount % CAMERA_CARD_PHOTOS.length] ?? '';
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photoUri = await rasterizeImage(uri);
      setPhotoCount((count) => count + 1);
      return photoUri;
    },
  }));
  useEffect(() => onReady(), [onReady]);

  return (
    <View aria-hidden style={styles.desk}>
      <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { ...StyleSheet.absoluteFill, padding: '5%', backgroundColor: DESK_COLOR },
  photo: { flex: 1 },
});
