import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from '../platform/images';
import { createUniqueName, deleteIfExists } from './files';

function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

export const imageStore: ImageStore = {
  async saveImage(temporaryUri) {
    const imageDirectory = getImageDirectory();
    imageDirectory.create({ idempotent: true });
    const temporaryFile = new File(temporaryUri);
    const imageKey = createUniqueName(temporaryFile.extension);
    await temporaryFile.move(new File(imageDirectory, imageKey));
    return imageKey;
  },

  async getImageUri(imageKey) {
    const file = new File(getImageDirectory(), imageKey);
    return file.exists ? file.uri : null;
  },

  async deleteImage(imageKey) {
    deleteIfExists(new File(getImageDirectory(), imageKey));
  },
};
