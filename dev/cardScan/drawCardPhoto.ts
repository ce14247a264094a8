import type { TextLine } from '../../src/services/platform/textReader';
import type { CardContent, CardLayoutName } from './sampleCard';

export const PHOTO_WIDTH = 1400;
export const PHOTO_HEIGHT = 880;
export const DESK_COLOR = '#8A8178';
const CARD_WIDTH = 1260;
const CARD_HEIGHT = 740;
const SMALL_FONT_SIZE = 32;
const LINE_SPACING = 1.5;

const PALETTES = [
  { paper: '#FFFFFF', ink: '#1B1F27', accent: '#1F4FA3' },
  { paper: '#F7F1E3', ink: '#33291C', accent: '#9A3B1B' },
  { paper: '#16233B', ink: '#F2F4F8', accent: '#E9C877' },
  { paper: '#EEF5F0', ink: '#1D2B24', accent: '#1C6B48' },
] as const;
const FONT_FAMILIES = [
  "'Liberation Sans', Arial, 'Noto Sans CJK SC', 'PingFang SC', sans-serif",
  "'Liberation Serif', 'Times New Roman', 'Noto Serif CJK SC', 'Songti SC', serif",
  "'Noto Sans CJK SC', 'PingFang SC', sans-serif",
];
const ROTATION_DEGREES = [0, 0.8, -0.6, 0.3, -1.2, 1.4, -0.2];

/** The position of a block's first baseline, and the font size of its first line. */
type BlockPosition = [x: number, y: number, fontSize: number];

const BLOCK_POSITIONS: Record<
  CardLayoutName,
  Record<'brand' | 'person' | 'details', BlockPosition>
> = {
  stacked: { brand: [90, 110, 46], person: [90, 300, 72], details: [90, 520, SMALL_FONT_SIZE] },
  centered: { brand: [630, 110, 48], person: [630, 310, 68], details: [630, 520, SMALL_FONT_SIZE] },
  columns: { brand: [70, 120, 46], person: [70, 360, 54], details: [580, 480, 28] },
  largeBrand: { brand: [90, 140, 76], person: [90, 340, 48], details: [90, 530, SMALL_FONT_SIZE] },
  personFirst: { person: [90, 130, 70], brand: [90, 390, 42], details: [90, 530, SMALL_FONT_SIZE] },
};

function drawBlock(lines: string[], [x, y, fontSize]: BlockPosition, color: string): string {
  const smallFontSize = Math.min(fontSize, SMALL_FONT_SIZE);
  const isHeading = fontSize > SMALL_FONT_SIZE;
  const textElements = lines.map((line, index) => {
    const [text, textBeside] = line.replace(/&/g, '&amp;').split('\t');
    const baseline = y + index * smallFontSize * LINE_SPACING + (isHeading && index > 0 ? 12 : 0);
    const font =
      index === 0 && isHeading
        ? `font-size="${fontSize}" font-weight="700"`
        : `font-size="${smallFontSize}"`;
    const span = textBeside
      ? `<tspan dx="30" font-size="${SMALL_FONT_SIZE + 4}" font-weight="400">${textBeside}</tspan>`
      : '';
    return `<text x="${x}" y="${baseline}" fill="${color}" ${font}>${text}${span}</text>`;
  });
  return textElements.join('');
}

/** Draws `card` on a desk, as SVG. `variant` selects the colours, the typeface and the tilt. */
export function drawCardPhoto(card: CardContent, variant: number): string {
  const { paper, ink, accent } = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const fontFamily = FONT_FAMILIES[variant % FONT_FAMILIES.length];
  const rotation = ROTATION_DEGREES[variant % ROTATION_DEGREES.length];
  const positions = BLOCK_POSITIONS[card.layout];
  const margin = (PHOTO_WIDTH - CARD_WIDTH) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" viewBox="0 0 ${PHOTO_WIDTH} ${PHOTO_HEIGHT}" xml:space="preserve">
    <rect width="100%" height="100%" fill="${DESK_COLOR}"/>
    <g transform="rotate(${rotation} ${PHOTO_WIDTH / 2} ${PHOTO_HEIGHT / 2}) translate(${margin} ${margin})"
      font-family="${fontFamily}" text-anchor="${card.layout === 'centered' ? 'middle' : 'start'}">
      <rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" rx="16" fill="${paper}"/>
      <rect y="${CARD_HEIGHT - 30}" width="${CARD_WIDTH}" height="12" fill="${accent}"/>
      ${drawBlock(card.brand, positions.brand, accent)}
      ${drawBlock(card.person, positions.person, ink)}
      ${drawBlock(card.details, positions.details, ink)}
    </g>
  </svg>`;
}

/** Returns what a recognizer that makes no errors would read from the photo of `card`. */
export function getPrintedLines(card: CardContent): TextLine[] {
  const positions = BLOCK_POSITIONS[card.layout];
  const blockNames = (['brand', 'person', 'details'] as const).toSorted(
    (upper, lower) => positions[upper][1] - positions[lower][1],
  );
  return blockNames.flatMap((blockName) =>
    card[blockName].map((line, index) => {
      const [, , fontSize] = positions[blockName];
      const height = index === 0 ? fontSize : Math.min(fontSize, SMALL_FONT_SIZE);
      return { text: line.replace('\t', ' '), height };
    }),
  );
}
