import type { FileTransfer } from '../../src/services/platform/fileTransfer';

/** Opens the browser's file chooser. Resolves to an empty list when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Picks with the file chooser, and shares as a download. */
export const browserFileTransfer: FileTransfer = {
  async pickFile() {
    const [file] = await chooseFiles({});
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
