export interface TextLine {
  text: string;
  /** The line's height, in any unit that is the same for all lines of one image. */
  height: number;
}

/** On-device recognition of Chinese and English text. */
export interface TextReader {
  /** Resolves to the lines in reading order; the list is empty when the image has no text. */
  readLines(imageUri: string): Promise<TextLine[]>;
}
