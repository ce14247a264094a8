import { expect } from '@playwright/test';

import {
  choosePhoto,
  deleteContact,
  getInput,
  getRowInput,
  openEditor,
  openNewContactEditor,
} from '../../dev/browserTests/contactSteps';
import { test } from '../../dev/browserTests/previewTest';
import { setReadOnlyContacts } from '../../dev/browserTests/taggingSteps';
import { exportContacts, readDownload } from '../../dev/browserTests/transferSteps';

async function saveContact(app) {
  await app.pressButton('Save');
  await expect(app.getText('Contact saved')).toBeVisible();
}

async function findContacts(app, familyName) {
  return (await app.readContacts()).filter((contact) => contact.familyName === familyName);
}

function readDeviceValue(app, name) {
  return app.page.evaluate((key) => window.preview.device[key], name);
}

test.beforeEach(({ app }) => app.open());

test.describe('Details', () => {
  test.beforeEach(({ app }) => app.openContact('Zack Taylor'));

  test('texts and emails the contact', async ({ app }) => {
    await app.pressButton('Text');
    await app.pressButton('Email');

    await expect
      .poll(() => readDeviceValue(app, 'openedUrls'))
      .toEqual(['sms:+14155550142', 'mailto:zack@example.com']);
  });

  test('lists a call after it is placed', async ({ app }) => {
    await app.pressButton('Call');

    await expect(app.getText(/^Today, /)).toBeVisible();
  });

  test('copies a detail without a long press', async ({ app }) => {
    await app.pressButton('Copy a detail');
    await app.getSheet().getByText('Head of Sales').click();

    await expect(app.getText('Copied')).toBeVisible();
  });

  test('adds the contact to a group', async ({ app }) => {
    await app.getRow('Groups').click();
    await app.getRow('Family', 'checkbox').click();
    await app.pressButton('Done');

    await expect(app.getText('Family · Clients')).toBeVisible();
  });

  test('opens the tag settings', async ({ app }) => {
    await app.pressButton('Tags');

    await expect(
      app.page.getByRole('heading', { name: app.t('tagging.single.title') }),
    ).toBeVisible();
  });

  test('shares a file that holds only this contact', async ({ app }) => {
    await app.pressButton('Share contact');

    const text = await readDownload(await exportContacts(app, 1));

    expect(text.match(/^FN:.*/gm)).toEqual(['FN:Zack Taylor']);
  });

  test('passes the chosen number to quick dial', async ({ app }) => {
    await app.getRow('Quick dial').click();
    await app.getSheet().getByText('+1 415 555 0177').click();

    await expect(app.getText('Choose a key for Zack Taylor, +1 415 555 0177.')).toBeVisible();
  });
});

test.describe('Editor', () => {
  test('creates a contact with a custom label, a birthday and a photo', async ({ app }) => {
    await openNewContactEditor(app);
    await getInput(app, 'Last name').fill('Quillfeather');
    await getRowInput(app, 'phones', 1).fill('555-0100');
    await app.pressButton('Label of Phone 1: Mobile');
    await app.pressButton('Custom…');
    await getInput(app, 'Label').fill('Boat');
    await getInput(app, 'Label').press('Enter');
    await app.pressButton('Add birthday');
    await app.getRow('Feb', 'radio').click();
    await app.getRow('29', 'radio').click();
    await app.pressButton('Done');
    await app.pressButton('Add photo');
    await choosePhoto(app, 'Choose from library');
    await expect(app.getText('Change photo')).toBeVisible();

    await saveContact(app);

    await expect(app.page.getByRole('heading', { name: 'Quillfeather' })).toBeVisible();
    const [{ id }] = await findContacts(app, 'Quillfeather');
    expect(await app.readContact(id)).toMatchObject({
      phones: [{ label: 'Boat', number: '555-0100' }],
      birthday: { year: null, month: 2, day: 29 },
      imageUri: expect.any(String),
    });
  });

  test('editing one field changes nothing else', async ({ app }) => {
    const original = await app.readContact('chloe');
    await openEditor(app, 'Chloé Dubois');

    await getInput(app, 'Company').fill('Atelier Sud');
    await saveContact(app);

    expect(await app.readContact('chloe')).toEqual({ ...original, company: 'Atelier Sud' });
  });

  test('removes the photo', async ({ app }) => {
    await openEditor(app, 'Chloé Dubois');

    await app.pressButton('Change photo');
    await app.pressButton('Remove photo');
    await saveContact(app);

    expect((await app.readContact('chloe')).imageUri).toBeNull();
  });

  test('the return key moves through the inputs from top to bottom', async ({ app }) => {
    await openNewContactEditor(app);
    await app.pressButton('Add email');
    await getInput(app, 'First name').focus();

    for (const label of ['Last name', 'Company', 'Phone 1', 'Email 1', 'Notes']) {
      await app.page.keyboard.press('Enter');
      await expect(getInput(app, label)).toBeFocused();
    }
  });

  test('an added row takes the focus', async ({ app }) => {
    await openNewContactEditor(app);

    await app.pressButton('Add website');

    await expect(getRowInput(app, 'websites', 1)).toBeFocused();
  });

  test('an invalid email blocks saving and is scrolled into view', async ({ app }) => {
    await openEditor(app, 'Zack Taylor');
    await getRowInput(app, 'emails', 1).fill('zack@');
    await getInput(app, 'First name').focus();

    await app.pressButton('Save');

    await expect(app.getText('Enter an email like name@example.com.')).toBeInViewport({ ratio: 1 });
    expect((await app.readContact('zack')).emails[0].address).toBe('zack@example.com');
  });

  test('leaving with changes asks first', async ({ app }) => {
    await openEditor(app, 'Zack Taylor');
    await getInput(app, 'Job title').fill('Captain');

    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    await expect(getInput(app, 'Job title')).toHaveValue('Captain');
  });

  test('leaving without changes does not ask', async ({ app }) => {
    await openEditor(app, 'Zack Taylor');
    await getInput(app, 'Job title').focus();

    await app.pressButton('Back');

    await expect(app.page.getByRole('heading', { name: 'Zack Taylor' })).toBeVisible();
  });

  test('a failed save keeps what was typed', async ({ app }) => {
    await setReadOnlyContacts(app, ['zack']);
    await openEditor(app, 'Zack Taylor');
    await getInput(app, 'Job title').fill('Captain');

    await app.pressButton('Save');

    await expect(app.getText(/refused the change/)).toBeVisible();
    await expect(getInput(app, 'Job title')).toHaveValue('Captain');
  });
});

test.describe('Recycle Bin', () => {
  test.beforeEach(({ app }) => deleteContact(app, 'Chloé Dubois'));

  test('Undo returns the deleted contact', async ({ app }) => {
    await app.pressButton('Undo');

    await expect(app.getRow('Chloé Dubois').first()).toBeVisible();
  });

  test('a restore after a relaunch returns the photo and the group', async ({ app }) => {
    await app.relaunch();
    await app.openManageEntry('Recycle Bin');

    await app.pressButton('Restore Chloé Dubois');
    await expect(app.getText('The Recycle Bin is empty')).toBeVisible();

    await app.pressButton('Back');
    await app.openContact('Chloé Dubois');
    await expect(app.getRow('Groups')).toContainText('Clients');
    const { id } = (await findContacts(app, 'Dubois')).find(({ nickname }) => nickname === 'Coco');
    expect((await app.readContact(id)).imageUri).not.toBeNull();
  });

  test('deletes one contact forever', async ({ app }) => {
    await deleteContact(app, 'Zack Taylor');
    await app.openManageEntry('Recycle Bin');

    await app.getRow('Chloé Dubois').click();
    await app.pressButton('Delete forever');
    await expect(app.getText('Delete 1 contact forever?')).toBeVisible();
    await app.pressButton('Delete forever');

    await expect(app.getRow('Chloé Dubois')).toHaveCount(0);
    await expect(app.getRow('Zack Taylor')).toBeVisible();
  });

  test('empties after a confirmation with the count', async ({ app }) => {
    await deleteContact(app, 'Zack Taylor');
    await app.openManageEntry('Recycle Bin');

    await app.pressButton('Empty');
    await expect(app.getText('Delete 2 contacts forever?')).toBeVisible();
    await app.pressButton('Delete forever');

    await expect(app.getText('The Recycle Bin is empty')).toBeVisible();
  });
});

test('Details follows a contact whose id changed during an edit', async ({ app, page }) => {
  await app.open();
  await openEditor(app, 'Zack Taylor');
  await getInput(app, 'Company').fill('Summit Robotics');
  await page.evaluate(() => window.preview.addressBook.changeContactId('zack', 'synced'));

  await app.pressButton('Save');
  await expect(app.getText('Head of Sales · Summit Robotics')).toBeVisible();
  await app.pressButton('Back');

  await expect(page.getByRole('tab', { name: 'Contacts', selected: true })).toBeVisible();
});
