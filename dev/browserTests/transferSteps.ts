import { expect, type Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { PreviewOptions, PreviewPage } from './PreviewPage';

export async function openImportExport(app: PreviewPage, options?: PreviewOptions): Promise<void> {
  await app.open(options);
  await app.openManageEntry(app.t('manage.importExport'));
}

export async function chooseImportFile(
  app: PreviewPage,
  { name, content }: { name: string; content: string | Buffer },
): Promise<void> {
  const file = { name, mimeType: 'text/vcard', buffer: Buffer.from(content) };
  await app.chooseFiles(app.t('transfer.home.chooseFile'), file);
}

/** Starts the export on the Export screen. The preview shares a file as a download. */
export async function exportContacts(app: PreviewPage, count: number): Promise<Download> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(app.t('transfer.exporting.start', { count }));
  return download;
}

export async function readDownload(download: Download): Promise<string> {
  return readFile(await download.path(), 'utf8');
}

export async function cancelJob(app: PreviewPage): Promise<void> {
  await expect(app.getSheet().getByText(/^[1-9]/)).toBeVisible();
  await app.pressButton(app.t('common.cancel'));
}

/** A file of `count` distinct contacts. */
export function createNumberedCards(count: number): string {
  const cards = Array.from({ length: count }, (_, index) => `FN:Guest ${index + 1}`);
  return cards.map((line) => `BEGIN:VCARD\nVERSION:3.0\n${line}\nEND:VCARD\n`).join('');
}
