import { chromium, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { TextLine } from '../../src/services/platform/textReader';
import { launchOptions } from '../browserTests/baseConfig';
import { drawCardPhoto, PHOTO_HEIGHT, PHOTO_WIDTH } from './drawCardPhoto';
import type { CardContent } from './sampleCard';
import { serveTesseractAssets } from './tesseractAssets';

const JPEG_QUALITY = 80;

/** The global that `bundleTextReader` defines in the page. */
declare const textReaderModule: typeof import('../standIns/TesseractTextReader');

function bundleTextReader(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../standIns/TesseractTextReader.ts')],
    globalName: 'textReaderModule',
    bundle: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns a data URI for each card. */
async function photographCards(page: Page, cards: CardContent[]): Promise<string[]> {
  const photoUris: string[] = [];
  for (const [index, card] of cards.entries()) {
    await page.setContent(
      `<body style="margin:0;filter:blur(0.6px)">${drawCardPhoto(card, index)}`,
    );
    const photo = await page.screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
    photoUris.push(`data:image/jpeg;base64,${photo.toString('base64')}`);
  }
  return photoUris;
}

/** Runs in the page. */
async function readPhotos(photoUris: string[]): Promise<TextLine[][]> {
  const textReader = new textReaderModule.TesseractTextReader();
  const linesByCard: TextLine[][] = [];
  for (const photoUri of photoUris) linesByCard.push(await textReader.readLines(photoUri));
  return linesByCard;
}

/** Photographs `cards` in Chromium and reads them there, with the preview's text reader. */
export async function recognizeCards(cards: CardContent[]): Promise<TextLine[][]> {
  const browser = await chromium.launch(launchOptions);
  const server = createServer((request, response) =>
    serveTesseractAssets(request, response, () => response.end('<!doctype html>')),
  );
  try {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const page = await browser.newPage({ viewport: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT } });
    const photoUris = await photographCards(page, cards);
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    await page.addScriptTag({ content: bundleTextReader() });
    return await page.evaluate(readPhotos, photoUris);
  } finally {
    await browser.close();
    server.close();
  }
}
