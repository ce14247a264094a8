import { expect } from '@playwright/test';

import {
  BLANK_CARD,
  chooseCardPhotos,
  EXISTING_PERSON_CARD,
  openCardScan,
  openDraft,
  takeCardPhotos,
  waitForDraft,
} from '../../dev/browserTests/cardScanSteps';
import { test } from '../../dev/browserTests/previewTest';
import { ENGLISH_CARD } from '../../dev/cardScan/cameraCards';

// Every test here reads its photos with Tesseract.

function getInput(app, label) {
  return app.page.getByRole('textbox', { name: label, exact: true });
}

async function findContacts(app, familyName) {
  return (await app.readContacts()).filter((contact) => contact.familyName === familyName);
}

test('with the camera denied, a library photo is read and saved', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty', camera: 'denied' });
  await expect(app.getText('Camera access is off.')).toBeVisible();
  await expect(app.getRow('Take photos')).toHaveCount(0);

  await chooseCardPhotos(app, [ENGLISH_CARD]);
  await openDraft(app, 'Maya Collins');
  await app.pressButton('Save contact');

  await expect(app.getText('Saved to contacts')).toBeVisible();
  expect(await app.readContacts()).toMatchObject([
    {
      givenName: 'Maya',
      familyName: 'Collins',
      company: 'Juniper Freight Inc.',
      phones: [
        { label: 'mobile', number: '(628) 555-0136' },
        { label: 'faxWork', number: '(628) 555-0137' },
      ],
      emails: [{ address: 'maya@example.com' }],
    },
  ]);
});

test('an English and a Chinese card are photographed and saved together', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty' });

  await app.pressButton('Take photos');
  await takeCardPhotos(app, 2);
  await app.pressButton('Done');
  await waitForDraft(app, '周文静');
  await app.pressButton('Save 2 contacts');

  await expect(app.getText('2 contacts saved.')).toBeVisible();
  expect(await app.readContacts()).toMatchObject([
    { familyName: 'Collins' },
    { familyName: '周', givenName: '文静', company: '杭州星河网络科技有限公司' },
  ]);
});

test('an edit survives a restart', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty' });
  await chooseCardPhotos(app, [ENGLISH_CARD]);
  await openDraft(app, 'Maya Collins');
  await getInput(app, 'Company').fill('Juniper Air');

  await app.relaunch();
  await app.openManageEntry('Card Scan');
  await openDraft(app, 'Maya Collins');

  await expect(getInput(app, 'Company')).toHaveValue('Juniper Air');
});

test('a photo with no text is typed in by hand', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty' });
  await chooseCardPhotos(app, [BLANK_CARD]);

  await openDraft(app, 'No text found');
  await getInput(app, 'Name').pressSequentially('Ines Duarte');
  await app.pressButton('Add phone');
  await getInput(app, 'Phone 1').fill('555-0199');
  await app.pressButton('Save contact');

  await expect(app.getText('Saved to contacts')).toBeVisible();
  expect(await findContacts(app, 'Duarte')).toMatchObject([{ phones: [{ number: '555-0199' }] }]);
});

test('a person who exists is added only after a warning', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty' });
  await chooseCardPhotos(app, [EXISTING_PERSON_CARD, EXISTING_PERSON_CARD, BLANK_CARD]);
  await waitForDraft(app, 'No text found');
  await app.pressButton('Save 2 contacts');
  await expect(app.getText('May already exist')).toBeVisible();

  await app.getRow('Zack Taylor').first().click();
  await app.pressButton('Save contact');
  await app.pressButton('Save anyway');

  await expect.poll(() => findContacts(app, 'Taylor')).toHaveLength(2);
});

test('a discarded card is gone after a restart', async ({ app }) => {
  await openCardScan(app, { scenario: 'empty' });
  await chooseCardPhotos(app, [ENGLISH_CARD]);
  await openDraft(app, 'Maya Collins');
  await app.pressButton('Discard card');
  await app.pressButton('Discard');
  await expect(app.getText('Turn business cards into contacts')).toBeVisible();

  await app.relaunch();
  await app.openManageEntry('Card Scan');

  await expect(app.getText('Turn business cards into contacts')).toBeVisible();
});

test('with both sources denied, Open Settings restores them', async ({ app }) => {
  await openCardScan(app, { camera: 'denied', library: 'denied' });

  await app.pressButton('Open Settings');

  await expect(app.getRow('Take photos')).toBeVisible();
});
