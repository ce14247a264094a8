export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized file can be refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileTransfer {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
}
