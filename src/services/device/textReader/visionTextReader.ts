import { requireNativeModule } from 'expo';

import type { TextReader } from '../../platform/textReader';
import { sortInReadingOrder, type RecognizedLine } from './readingOrder';

/** Implemented in modules/vision-text-reader. */
interface VisionTextReaderModule {
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}

/** iOS only, so the native module is looked up on use and not on import. */
export const visionTextReader: TextReader = {
  async readLines(imageUri) {
    const nativeModule = requireNativeModule<VisionTextReaderModule>('VisionTextReader');
    return sortInReadingOrder(await nativeModule.recognizeLines(imageUri));
  },
};
