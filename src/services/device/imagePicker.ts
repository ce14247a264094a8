import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImagePicker } from '../platform/images';
import { deleteIfExists } from './files';
import { renderJpeg } from './renderJpeg';

const AVATAR_SIZE = 720;
const AVATAR_OPTIONS: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

export const imagePicker: ImagePicker = {
  // The system picker runs outside the app and hands over only the chosen images.
  getLibraryPermission: async () => 'granted',

  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },

  async pickAvatar(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(AVATAR_OPTIONS)).assets?.[0];
    if (!asset) return null;

    // The iOS crop screen can return a rectangle.
    const avatarFile = await renderJpeg(asset.uri, { maxSize: AVATAR_SIZE, cropsToSquare: true });
    deleteIfExists(new File(asset.uri));
    return { uri: avatarFile.uri, bytes: await avatarFile.bytes() };
  },
};
