import { expect } from '@playwright/test';

import { delayAddressBook } from '../../dev/browserTests/addressBookSteps';
import { test } from '../../dev/browserTests/previewTest';
import {
  cancelJob,
  chooseImportFile,
  createNumberedCards,
  exportContacts,
  openImportExport,
  readDownload,
} from '../../dev/browserTests/transferSteps';
import {
  createCard,
  encodeRawBytes,
  TWO_VALID_CARDS_AND_ONE_MALFORMED,
} from '../support/vcardFixtures';

test('imports the valid cards and explains the skipped one', async ({ app, page }) => {
  await openImportExport(app, { scenario: 'empty' });
  await chooseImportFile(app, { name: 'team.vcf', content: TWO_VALID_CARDS_AND_ONE_MALFORMED });

  await app.pressButton('Import 2 contacts');

  await expect(page.getByLabel('Added: 2')).toBeVisible();
  await expect(app.getText('Skipped: the card is cut off')).toBeVisible();
  expect((await app.readContacts()).map(({ givenName }) => givenName)).toEqual(['Ada', 'Grace']);
});

test('previews a GBK file with its Chinese names intact', async ({ app }) => {
  await openImportExport(app, { scenario: 'empty' });
  const content = Buffer.from(encodeRawBytes(createCard('N;CHARSET=GBK:\xd5\xc5;\xc8\xfd')));

  await chooseImportFile(app, { name: 'outlook.vcf', content });

  await expect(app.getText('张三')).toBeVisible();
});

test('a cancelled import is completed by importing the file again', async ({ app, page }) => {
  const file = { name: 'guests.vcf', content: createNumberedCards(80) };
  await openImportExport(app, { scenario: 'empty' });
  await delayAddressBook(app, 'addContact');
  await chooseImportFile(app, file);
  await app.pressButton('Import 80 contacts');
  await cancelJob(app);
  await expect(app.getText('Import stopped')).toBeVisible();
  await app.pressButton('Done');

  await chooseImportFile(app, file);
  await page.getByRole('button', { name: /^Import \d+ contacts?$/ }).click();

  await expect(app.getText('Import finished')).toBeVisible({ timeout: 20_000 });
  expect(await app.readContacts()).toHaveLength(80);
});

test('a file over the card limit is refused with the limit', async ({ app }) => {
  await openImportExport(app, { scenario: 'empty' });

  await chooseImportFile(app, { name: 'huge.vcf', content: createNumberedCards(50_001) });

  await expect(app.getText('up to 50,000 contacts')).toBeVisible();
});

test('importing an export of 5,000 contacts finds nothing to write', async ({ app, page }) => {
  await openImportExport(app, { scenario: 'large' });
  await app.getRow('All contacts').click();
  const content = await readDownload(await exportContacts(app, 5000));
  await app.pressButton('Done');

  await chooseImportFile(app, { name: 'all.vcf', content });

  await expect(page.getByLabel('Already present: 5,000')).toBeVisible({ timeout: 20_000 });
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeVisible();
});

test('exports the members of a group', async ({ app }) => {
  await openImportExport(app);
  await app.getRow('Suppliers').click();

  const text = await readDownload(await exportContacts(app, 2));

  expect(text.match(/^FN:.*/gm)).toEqual(['FN:Ben Okafor', 'FN:张山']);
});

test('a cancelled export makes no file', async ({ app }) => {
  await openImportExport(app);
  await delayAddressBook(app, 'readPhoto');
  await app.getRow('All contacts').click();
  await app.pressButton('Export 300 contacts');

  await cancelJob(app);

  await expect(app.getText('Export cancelled. No file was made.')).toBeVisible();
});
