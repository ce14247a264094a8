import { Camera as NativeCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../platform/images';

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraViewRef.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('takePhoto was called while the CameraView is not mounted');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      onCameraReady={onReady}
      onMountError={() => onError()}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => (await NativeCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await NativeCamera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
