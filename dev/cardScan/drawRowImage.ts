import type { Rectangle } from 'tesseract.js';

import { createContext } from './cropRow';

/** In pixels. The Chinese model reads images of this height, and scales any other. */
const IMAGE_HEIGHT = 48;
/** In text heights. */
const PHRASE_GAP = 0.4;

/** Draws `phrases` of `ink` in black on white, each `textHeight` pixels tall and evenly spaced. */
export function drawRowImage(
  ink: OffscreenCanvas,
  phrases: Rectangle[],
  textHeight: number,
): OffscreenCanvas {
  const gap = PHRASE_GAP * textHeight;
  const getScaledWidth = ({ width, height }: Rectangle): number => (width * textHeight) / height;
  const imageWidth = phrases.reduce((sum, phrase) => sum + getScaledWidth(phrase) + gap, gap);
  const context = createContext(imageWidth, IMAGE_HEIGHT);
  context.fillStyle = 'white';
  context.fillRect(0, 0, imageWidth, IMAGE_HEIGHT);
  context.imageSmoothingQuality = 'high';

  const y = (IMAGE_HEIGHT - textHeight) / 2;
  let x = gap;
  for (const phrase of phrases) {
    const { left, top, width, height } = phrase;
    context.drawImage(ink, left, top, width, height, x, y, getScaledWidth(phrase), textHeight);
    x += getScaledWidth(phrase) + gap;
  }
  return context.canvas;
}
