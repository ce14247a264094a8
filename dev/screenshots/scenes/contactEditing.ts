import {
  delayAddressBook,
  deleteOutsideApp,
  failAddressBook,
} from '../../browserTests/addressBookSteps';
import {
  deleteContact,
  getInput,
  getRowInput,
  openEditor,
  openNewContactEditor,
} from '../../browserTests/contactSteps';
import { setReadOnlyContacts, tagAllContacts } from '../../browserTests/taggingSteps';
import { test } from '../sceneTest';

test('details', async ({ app, capture }) => {
  await app.open({ notes: 'off' });
  await app.openContact('Maximiliana');
  await capture('details-long-name');
  await app.pressButton(app.t('details.deleteContact'));
  await capture('details-delete-without-notes');
  await app.pressButton(app.t('common.cancel'));
  await deleteOutsideApp(app, 'longName');
  await app.getText(app.t('details.missingTitle')).waitFor();
  await capture('details-missing');
  await app.pressButton(app.t('details.goBack'));
  await app.openContact('曾平');
  await capture('details-photo');
});

test('details with every field', async ({ app, capture }) => {
  await app.open();
  await app.openContact('Zack Taylor');
  await capture('details');
  await app.getRow(app.t('details.deleteContact')).scrollIntoViewIfNeeded();
  await capture('details-options');
  await app.getRow(app.t('details.groups')).click();
  await capture('details-groups');
  await app.pressButton(app.t('common.done'));
  await app.pressButton(app.t('details.copyDetail'));
  await capture('details-copy');
});

test('details with tags and calls', async ({ app, capture }) => {
  await app.open();
  await tagAllContacts(app);
  await app.relaunch();
  await app.openContact('Chloé Dubois');
  await app.pressButton(app.t('details.call'));
  await app.getText(app.t('recents.contactCalls')).scrollIntoViewIfNeeded();
  await capture('details-tags-and-calls');
});

test('unreadable contact', async ({ app, capture }) => {
  await app.open();
  await failAddressBook(app, 'readContact');
  await app.openContact('Zack Taylor');
  await capture('details-read-error');
  await app.pressButton(app.t('common.edit'));
  await capture('editor-read-error');
  await delayAddressBook(app, 'readContact', 10_000);
  await app.pressButton(app.t('common.retry'));
  await capture('editor-loading');
});

test('new contact', async ({ app, capture }) => {
  await app.open({ camera: 'denied' });
  await openNewContactEditor(app);
  await capture('editor-new');
  await app.pressButton(app.t('common.save'));
  await capture('editor-required');
  await getInput(app, app.t('fields.familyName')).fill('曾');
  await getInput(app, app.t('fields.givenName')).fill('小平');
  await capture('editor-spelling');
  await app.pressButton(app.t('editor.addBirthday'));
  await capture('editor-birthday');
  await app.pressButton(app.t('common.done'));
  await app.pressButton(app.t('editor.addPhoto'));
  await capture('editor-camera-denied');
});

test('existing contact', async ({ app, capture }) => {
  await app.open();
  await openEditor(app, 'Zack Taylor');
  await capture('editor');
  await getRowInput(app, 'emails', 1).fill('zack@');
  await getInput(app, app.t('fields.givenName')).focus();
  await app.pressButton(app.t('common.save'));
  await capture('editor-invalid-email');
  await getRowInput(app, 'emails', 1).fill('zack@harbor.example.com');
  await setReadOnlyContacts(app, ['zack']);
  await app.pressButton(app.t('common.save'));
  await getInput(app, app.t('fields.note')).scrollIntoViewIfNeeded();
  await capture('editor-save-failed');
  const row = app.t('editor.rowName', { name: app.t('fields.phones'), position: 1 });
  await app.pressButton(app.t('editor.changeLabel', { row, label: app.t('labels.mobile') }));
  await capture('editor-label');
});

test('recycle bin', async ({ app, capture }) => {
  await app.open();
  await app.openManageEntry(app.t('manage.recycleBin'));
  await capture('recycle-bin-empty');
  await app.pressButton(app.t('common.back'));
  for (const name of ['Maximiliana', '曾平', 'Zack Taylor']) await deleteContact(app, name);
  await app.relaunch();
  await app.openManageEntry(app.t('manage.recycleBin'));
  await capture('recycle-bin');
  await app.getRow('Zack Taylor').click();
  await capture('recycle-bin-options');
  await app.pressButton(app.t('recycleBin.deleteForever'));
  await capture('recycle-bin-delete-forever');
});
