import { expect, type Locator } from '@playwright/test';

import { drawCardPhoto, PHOTO_HEIGHT, PHOTO_WIDTH } from '../cardScan/drawCardPhoto';
import type { CardContent } from '../cardScan/sampleCard';
import type { PreviewOptions, PreviewPage } from './PreviewPage';

/** Covers loading Tesseract and reading a few cards on a busy machine. */
const RECOGNITION_TIMEOUT_MS = 90_000;

export const BLANK_CARD: CardContent = { layout: 'stacked', brand: [], person: [], details: [] };

/** Zack Taylor is also one of the demo contacts. */
export const EXISTING_PERSON_CARD: CardContent = {
  layout: 'personFirst',
  brand: ['Harbor Logistics'],
  person: ['Zack Taylor', 'Head of Sales'],
  details: ['Mobile: (415) 555-0142'],
};

export async function openCardScan(app: PreviewPage, options?: PreviewOptions): Promise<void> {
  await app.open(options);
  await app.openManageEntry(app.t('manage.cardScan'));
}

/** Photographs `cards` in a second tab, then picks those photos from the library. */
export async function chooseCardPhotos(app: PreviewPage, cards: CardContent[]): Promise<void> {
  const photoPage = await app.page.context().newPage();
  await photoPage.setViewportSize({ width: PHOTO_WIDTH, height: PHOTO_HEIGHT });
  const files = [];
  for (const [index, card] of cards.entries()) {
    await photoPage.setContent(`<body style="margin:0">${drawCardPhoto(card, index)}`);
    const buffer = await photoPage.screenshot({ type: 'jpeg', scale: 'css' });
    files.push({ name: `card${index}.jpg`, mimeType: 'image/jpeg', buffer });
  }
  await photoPage.close();

  await app.chooseFiles(app.t('cardScan.choosePhotos'), files);
}

export async function waitForDraft(app: PreviewPage, title: string): Promise<Locator> {
  const row = app.getRow(title);
  await expect(row).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  return row;
}

export async function openDraft(app: PreviewPage, title: string): Promise<void> {
  await (await waitForDraft(app, title)).click();
}

export async function takeCardPhotos(app: PreviewPage, photoCount: number): Promise<void> {
  for (let count = 1; count <= photoCount; count++) {
    await app.pressButton(app.t('cardScan.shutter'));
    await expect(app.getText(app.t('cardScan.photoCount', { count }))).toBeVisible();
  }
}
