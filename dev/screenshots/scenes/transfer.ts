import { expect } from '@playwright/test';

import { delayAddressBook } from '../../browserTests/addressBookSteps';
import {
  cancelJob,
  chooseImportFile,
  createNumberedCards,
  exportContacts,
  openImportExport,
} from '../../browserTests/transferSteps';
import { test } from '../sceneTest';

const OLD_PHONE_FILE = {
  name: 'Old phone.vcf',
  content: [
    'N:Byron;Ada\nTEL;CELL:+1 415 555 0171\nNOTE:Met at the spring fair\nEND:VCARD',
    'N:Okafor;Ben\nEMAIL:ben.okafor@example.org\nEND:VCARD',
    'N:Taylor;Zack\nTEL:+1 415 555 0142\nEND:VCARD',
    'FN:Priya Nair\nTEL:+1 415 555',
    'N:林;晓雯\nORG:青禾设计\nEND:VCARD',
    'N:Hopper;Grace\nTEL;CELL:+1 415 555 0172\nEND:VCARD',
  ]
    .map((lines) => `BEGIN:VCARD\nVERSION:3.0\n${lines}\n`)
    .join(''),
};

test('import', async ({ app, page, capture }) => {
  await openImportExport(app);
  await capture('transfer-home');

  await chooseImportFile(app, { name: 'contacts.csv', content: 'name,phone' });
  await capture('transfer-import-no-cards');

  await chooseImportFile(app, { name: 'Everyone.vcf', content: createNumberedCards(50_001) });
  await expect(app.getText(app.t('transfer.failures.cardCount.title'))).toBeVisible();
  await capture('transfer-import-too-many');

  await chooseImportFile(app, OLD_PHONE_FILE);
  await capture('transfer-import-preview');
  await app.getText(OLD_PHONE_FILE.name).hover();
  await page.mouse.wheel(0, 2000);
  await capture('transfer-import-preview-end');

  await app.pressButton(app.t('transfer.preview.importContacts', { count: 4 }));
  await capture('transfer-import-summary');

  await app.pressButton(app.t('common.done'));
  await chooseImportFile(app, OLD_PHONE_FILE);
  await capture('transfer-import-nothing-new');
});

test('cancelled import', async ({ app, capture }) => {
  await openImportExport(app, { scenario: 'empty' });
  await capture('transfer-home-empty');

  await delayAddressBook(app, 'addContact');
  await chooseImportFile(app, { name: 'Guests.vcf', content: createNumberedCards(200) });
  await app.pressButton(app.t('transfer.preview.importContacts', { count: 200 }));
  await capture('transfer-import-progress');

  await cancelJob(app);
  await capture('transfer-import-stopped');
});

test('without notes or full access', async ({ app, capture }) => {
  await openImportExport(app, { scenario: 'limited', notes: 'off' });
  await chooseImportFile(app, OLD_PHONE_FILE);
  await capture('transfer-import-warnings');

  await app.pressButton(app.t('common.back'));
  await app.getRow(app.t('transfer.home.allContacts')).click();
  await capture('transfer-export-warnings');
});

test('export', async ({ app, capture }) => {
  await openImportExport(app);
  await app.getRow('Clients').click();
  await capture('transfer-export');

  await exportContacts(app, 4);
  await expect(app.getSheet()).toBeHidden();
  await capture('transfer-export-done');
});

test('incomplete export', async ({ app, page, capture }) => {
  await openImportExport(app);
  await app.getRow('Clients').click();
  await page.evaluate(() => {
    const { addressBook } = window.preview;
    const readContact = addressBook.readContact.bind(addressBook);
    addressBook.readContact = async (id) => (id === 'zack' ? null : readContact(id));
  });

  await app.pressButton(app.t('transfer.exporting.start', { count: 4 }));
  await capture('transfer-export-incomplete');
});
