import type { Rectangle } from 'tesseract.js';

/** One row of text, separated from its background. */
export interface CroppedRow {
  /** Black text on a transparent background. */
  ink: OffscreenCanvas;
  /** The bounds in `ink` of each run of text between wide gaps, from left to right. */
  phrases: Rectangle[];
}

/** In row heights. Page analysis can miss a lone character of a spaced-out name beside a row. */
const SEARCH_MARGIN = 2;
/** In row heights. A wider gap ends a phrase, and the next phrase may be set in another size. */
const MIN_PHRASE_GAP = 0.3;
/** In row heights. A shorter phrase is punctuation or noise. */
const MIN_PHRASE_HEIGHT = 0.25;
/** Out of 255. A more opaque pixel is part of a character. */
const MIN_INK_ALPHA = 128;

export function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');
  return context;
}

function readGreyLevels(greyPage: ImageBitmap, area: Rectangle): Uint8ClampedArray {
  const context = createContext(area.width, area.height);
  context.drawImage(greyPage, -area.left, -area.top);
  const { data } = context.getImageData(0, 0, area.width, area.height);
  return data.filter((_, index) => index % 4 === 0);
}

/** Most of a row is paper. The ink is whichever extreme, dark or light, differs more from it. */
function measureLevels(greyLevels: Uint8ClampedArray): { paperLevel: number; inkLevel: number } {
  const sortedLevels = greyLevels.toSorted();
  const getQuantile = (fraction: number): number =>
    sortedLevels[Math.floor(fraction * sortedLevels.length)] ?? 0;
  const [darkLevel, paperLevel, lightLevel] = [
    getQuantile(0.01),
    getQuantile(0.5),
    getQuantile(0.99),
  ];
  const isInkDark = paperLevel - darkLevel > lightLevel - paperLevel;
  return { paperLevel, inkLevel: isInkDark ? darkLevel : lightLevel };
}

function findPhrases({ data, width, height }: ImageData): Rectangle[] {
  const phrases: { left: number; right: number; top: number; bottom: number }[] = [];
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) {
      if ((data[4 * (y * width + x) + 3] ?? 0) < MIN_INK_ALPHA) continue;
      const phrase = phrases.at(-1);
      if (phrase && x - phrase.right < MIN_PHRASE_GAP * height) {
        phrase.right = x + 1;
        phrase.top = Math.min(phrase.top, y);
        phrase.bottom = Math.max(phrase.bottom, y + 1);
      } else {
        phrases.push({ left: x, right: x + 1, top: y, bottom: y + 1 });
      }
    }
  }
  return phrases.map(({ left, right, top, bottom }) => ({
    left,
    top,
    width: right - left,
    height: bottom - top,
  }));
}

export function getBounds(phrases: Rectangle[]): Rectangle {
  const left = Math.min(...phrases.map((phrase) => phrase.left));
  const top = Math.min(...phrases.map((phrase) => phrase.top));
  const right = Math.max(...phrases.map((phrase) => phrase.left + phrase.width));
  const bottom = Math.max(...phrases.map((phrase) => phrase.top + phrase.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Extracts the text in `row` of `greyPage`, whatever the colours of its ink and paper. */
export function cropRow(greyPage: ImageBitmap, row: Rectangle): CroppedRow {
  const margin = SEARCH_MARGIN * row.height;
  const area = { ...row, left: row.left - margin, width: row.width + 2 * margin };
  const { paperLevel, inkLevel } = measureLevels(readGreyLevels(greyPage, row));
  const pixels = new ImageData(area.width, area.height);
  readGreyLevels(greyPage, area).forEach((level, index) => {
    pixels.data[4 * index + 3] = (255 * (level - paperLevel)) / (inkLevel - paperLevel);
  });
  const context = createContext(area.width, area.height);
  context.putImageData(pixels, 0, 0);

  const overlapsRow = ({ left, width }: Rectangle): boolean =>
    left + width > margin && left < margin + row.width;
  // The edge of the card, a rule and the text of another column all reach an edge of the area.
  const isEnclosed = ({ left, top, width, height }: Rectangle): boolean =>
    left > 0 && top > 0 && left + width < area.width && top + height < area.height;
  const isTall = ({ height }: Rectangle): boolean => height >= MIN_PHRASE_HEIGHT * row.height;
  const phrases = findPhrases(pixels).filter(
    (phrase) => overlapsRow(phrase) || (isEnclosed(phrase) && isTall(phrase)),
  );
  // Punctuation takes the height of the whole text, so that scaling does not enlarge it.
  const { top, height } = getBounds(phrases);
  return {
    ink: context.canvas,
    phrases: phrases.map((phrase) => (isTall(phrase) ? phrase : { ...phrase, top, height })),
  };
}
