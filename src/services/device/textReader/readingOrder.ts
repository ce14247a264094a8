import type { TextLine } from '../../platform/textReader';

/** In pixels from the top left of the image. */
export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** Clockwise from the top left of the text itself, however it is turned in the image. */
  cornerPoints: readonly [Point, Point, Point, Point];
}

interface PositionedLine extends TextLine {
  left: number;
  middle: number;
}

/** The mean direction of the text, weighted by line length, in radians. */
function getTextAngle(lines: readonly RecognizedLine[]): number {
  let totalX = 0;
  let totalY = 0;
  for (const { cornerPoints } of lines) {
    const [topLeft, topRight] = cornerPoints;
    totalX += topRight.x - topLeft.x;
    totalY += topRight.y - topLeft.y;
  }
  return Math.atan2(totalY, totalX);
}

function positionLine({ text, cornerPoints }: RecognizedLine, angle: number): PositionedLine {
  const [topLeft, , bottomRight, bottomLeft] = cornerPoints;
  const centerX = (topLeft.x + bottomRight.x) / 2;
  const centerY = (topLeft.y + bottomRight.y) / 2;
  return {
    text,
    // A bounding box would make a long, tilted line look like large type.
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    left: topLeft.x * Math.cos(angle) + topLeft.y * Math.sin(angle),
    middle: centerY * Math.cos(angle) - centerX * Math.sin(angle),
  };
}

/** Orders lines in rows from the top, each from the left, also on a tilted or sideways card. */
export function sortInReadingOrder(lines: readonly RecognizedLine[]): TextLine[] {
  const angle = getTextAngle(lines);
  const positionedLines = lines
    .map((line) => positionLine(line, angle))
    .sort((upper, lower) => upper.middle - lower.middle);

  const rows: [PositionedLine, ...PositionedLine[]][] = [];
  for (const line of positionedLines) {
    const row = rows.at(-1);
    if (row && line.middle - row[0].middle < Math.min(line.height, row[0].height) / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }

  return rows
    .flatMap((row) => row.sort((first, second) => first.left - second.left))
    .map(({ text, height }) => ({ text, height }));
}
