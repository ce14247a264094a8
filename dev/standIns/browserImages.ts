import { del, get, set } from 'idb-keyval';

import type { ImagePicker, ImageStore, PickedAvatar } from '../../src/services/platform/images';
import { chooseFiles } from './browserFiles';

const AVATAR_SIZE = 512;

/** Both avatar sources open the file chooser. */
export const browserImagePicker: Omit<ImagePicker, 'getLibraryPermission'> = {
  async pickImages(maxCount) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.map((file) => URL.createObjectURL(file));
  },

  async pickAvatar() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file ? cropAvatar(await createImageBitmap(file)) : null;
  },
};

export const browserImageStore: ImageStore = {
  async saveImage(temporaryUri) {
    const imageKey = `image-${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const response = await fetch(temporaryUri);
    await set(imageKey, await response.blob());
    return imageKey;
  },

  async getImageUri(imageKey) {
    const blob = await get<Blob>(imageKey);
    return blob ? URL.createObjectURL(blob) : null;
  },

  deleteImage: (imageKey) => del(imageKey),
};

async function cropAvatar(image: ImageBitmap): Promise<PickedAvatar> {
  const canvas = new OffscreenCanvas(AVATAR_SIZE, AVATAR_SIZE);
  const scale = AVATAR_SIZE / Math.min(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  canvas
    .getContext('2d')
    ?.drawImage(image, (AVATAR_SIZE - width) / 2, (AVATAR_SIZE - height) / 2, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) };
}
