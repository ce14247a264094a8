import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { TextReader } from '../../platform/textReader';
import { sortInReadingOrder } from './readingOrder';

/** Android only. The Chinese model is bundled with the app and also reads Latin text. */
export const mlKitTextReader: TextReader = {
  async readLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.CHINESE);
    const lines = blocks.flatMap((block) => block.lines);
    const locatedLines = lines.flatMap(({ text, cornerPoints }) =>
      cornerPoints ? [{ text, cornerPoints }] : [],
    );
    // ML Kit may omit the position. The text of such a line is still worth reading.
    const unlocatedLines = lines.filter((line) => !line.cornerPoints);
    return [
      ...sortInReadingOrder(locatedLines),
      ...unlocatedLines.map(({ text, frame }) => ({ text, height: frame?.height ?? 0 })),
    ];
  },
};
