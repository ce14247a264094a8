import { ContactField, type Contact as NativeContact } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';

import { createUniqueName, deleteIfExists } from '../files';
import { renderJpeg } from '../renderJpeg';

const MAX_PHOTO_SIZE = 1024;

/**
 * Resolves to a data URI. The native thumbnail URI stays the same when the photo changes, so an
 * image cache would keep showing the old one.
 */
export async function readThumbnailDataUri(contact: NativeContact): Promise<string | null> {
  // On Android `getThumbnail` and `getImage` resolve to null for a missing contact.
  const { thumbnail } = await contact.getDetails([ContactField.THUMBNAIL]);
  return thumbnail ? `data:image/jpeg;base64,${await new File(thumbnail).base64()}` : null;
}

export async function readPhotoBytes(contact: NativeContact): Promise<Uint8Array | null> {
  const { image, thumbnail } = await contact.getDetails([
    ContactField.IMAGE,
    ContactField.THUMBNAIL,
  ]);
  const uri = image ?? thumbnail;
  return uri ? new File(uri).bytes() : null;
}

/** Both platforms ignore EXIF rotation and decode at full size, so the photo is rendered first. */
export async function writePhotoBytes(contact: NativeContact, photo: Uint8Array): Promise<void> {
  const sourceFile = new File(Paths.cache, createUniqueName('.jpg'));
  let renderedFile: File | undefined;
  try {
    sourceFile.write(photo);
    renderedFile = await renderJpeg(sourceFile.uri, { maxSize: MAX_PHOTO_SIZE });
    await contact.setImage(renderedFile.uri);
  } finally {
    deleteIfExists(sourceFile);
    if (renderedFile) deleteIfExists(renderedFile);
  }
}
