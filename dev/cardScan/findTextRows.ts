import type { Bbox, Rectangle } from 'tesseract.js';

/** In line heights. A wider gap separates two columns. */
const MAX_GAP = 2;
/** In line heights. Tesseract misreads characters that touch the edge of a rectangle. */
const HORIZONTAL_MARGIN = 0.5;
const VERTICAL_MARGIN = 0.15;

function getHeight(box: Bbox): number {
  return box.y1 - box.y0;
}

function isSameRow(left: Bbox, right: Bbox): boolean {
  const overlap = Math.min(left.y1, right.y1) - Math.max(left.y0, right.y0);
  const gap = Math.max(left.x0, right.x0) - Math.min(left.x1, right.x1);
  const heights = [getHeight(left), getHeight(right)];
  return overlap > Math.min(...heights) / 2 && gap < MAX_GAP * Math.max(...heights);
}

function mergeBoxes(left: Bbox, right: Bbox): Bbox {
  return {
    x0: Math.min(left.x0, right.x0),
    y0: Math.min(left.y0, right.y0),
    x1: Math.max(left.x1, right.x1),
    y1: Math.max(left.y1, right.y1),
  };
}

function addMargins(box: Bbox): Rectangle {
  const height = getHeight(box);
  const left = Math.max(0, Math.round(box.x0 - HORIZONTAL_MARGIN * height));
  const top = Math.max(0, Math.round(box.y0 - VERTICAL_MARGIN * height));
  return {
    left,
    top,
    width: Math.round(box.x1 + HORIZONTAL_MARGIN * height) - left,
    height: Math.round(box.y1 + VERTICAL_MARGIN * height) - top,
  };
}

/** Merges the boxes of text fragments into one rectangle for each row, from top to bottom. */
export function findTextRows(fragmentBoxes: readonly Bbox[]): Rectangle[] {
  let rows: Bbox[] = [];
  for (const box of fragmentBoxes.toSorted((left, right) => left.x0 - right.x0)) {
    const mergedRow = rows.filter((row) => isSameRow(row, box)).reduce(mergeBoxes, box);
    rows = [...rows.filter((row) => !isSameRow(row, box)), mergedRow];
  }
  return rows.toSorted((upper, lower) => upper.y0 - lower.y0).map(addMargins);
}
