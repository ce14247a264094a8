import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from '../platform/fileTransfer';
import { deleteIfExists } from './files';

/** An exported file can be named after a contact, whose name can hold any character. */
function toSafeFileName(name: string): string {
  return name.replace(/[/\\:*?"<>|#%[\]^{}`]/g, '_');
}

export const fileTransfer: FileTransfer = {
  async pickFile() {
    // No type filter: providers disagree on the type of a .vcf file. Android reads in place, since
    // it would copy on the main thread before the size can be checked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so the next export deletes it.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    deleteIfExists(exportDirectory);
    exportDirectory.create();

    const file = new File(exportDirectory, toSafeFileName(name));
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
