import { sortInReadingOrder } from '../../../../src/services/device/textReader/readingOrder';

// Out of order. The label sits slightly lower than the number in its row.
const CARD_LINES = [
  { text: '555-0100', left: 120, top: 200, width: 600, height: 20 },
  { text: 'Acme', left: 20, top: 100, width: 100, height: 24 },
  { text: 'Tel', left: 20, top: 204, width: 60, height: 20 },
  { text: 'Zack Taylor', left: 20, top: 20, width: 400, height: 50 },
];

function rotateCard(degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return CARD_LINES.map(({ text, left, top, width, height }) => ({
    text,
    cornerPoints: [
      [left, top],
      [left + width, top],
      [left + width, top + height],
      [left, top + height],
    ].map(([x, y]) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine })),
  }));
}

describe('sortInReadingOrder', () => {
  it.each([0, -12, 90, 180])('orders the lines of a card turned by %i degrees', (degrees) => {
    const texts = sortInReadingOrder(rotateCard(degrees)).map((line) => line.text);
    expect(texts).toEqual(['Zack Taylor', 'Acme', 'Tel', '555-0100']);
  });

  it('measures the type size of a tilted line, not its bounding box', () => {
    const heights = sortInReadingOrder(rotateCard(12)).map((line) => Math.round(line.height));
    expect(heights).toEqual([50, 24, 20, 20]);
  });

  it('returns no lines for an image without text', () => {
    expect(sortInReadingOrder([])).toEqual([]);
  });
});
