import type { ComponentType, Ref } from 'react';

export type MediaPermission = 'undetermined' | 'granted' | 'denied';

export type ImageSource = 'camera' | 'library';

/** An upright JPEG, cropped square and scaled down for use as a contact photo. */
export interface PickedAvatar {
  uri: string;
  bytes: Uint8Array;
}

export interface ImagePicker {
  getLibraryPermission(): Promise<MediaPermission>;
  /** Resolves to temporary URIs; the list is empty when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Resolves to null when the user cancels. The `camera` source requires camera permission. */
  pickAvatar(source: ImageSource): Promise<PickedAvatar | null>;
}

/** The app's own copies of images. Rows store keys, because file URIs change between updates. */
export interface ImageStore {
  /** Moves the image at `temporaryUri` into permanent storage and resolves to its key. */
  saveImage(temporaryUri: string): Promise<string>;
  getImageUri(imageKey: string): Promise<string | null>;
  /** Does nothing when the image is already deleted. */
  deleteImage(imageKey: string): Promise<void>;
}

export interface ViewfinderHandle {
  /** Resolves to a temporary URI. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<MediaPermission>;
  requestPermission(): Promise<MediaPermission>;
  /** The live camera image. It fills its parent. */
  readonly Viewfinder: ComponentType<ViewfinderProps>;
}
