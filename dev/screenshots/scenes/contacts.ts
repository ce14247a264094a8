import { delayAddressBook, failAddressBook } from '../../browserTests/addressBookSteps';
import { test } from '../sceneTest';

test('contact list', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('contacts');
  await capture('contacts-list');

  await page.getByRole('searchbox').fill('zhang');
  await capture('contacts-search');
  await page.getByRole('searchbox').fill('qqq');
  await capture('contacts-no-results');

  await page.getByRole('searchbox').fill('ma');
  await app.pressButton(app.t('common.select'));
  await page.getByRole('checkbox').first().click();
  await capture('contacts-selection');
  await app.pressButton(app.t('contacts.groupsAction'));
  await capture('contacts-group-membership');
});

for (const scenario of ['empty', 'limited'] as const) {
  test(`${scenario} address book`, async ({ app, capture }) => {
    await app.open({ scenario });
    await app.openTab('contacts');
    await capture(`contacts-${scenario}`);
    await app.openTab('manage');
    await capture(`manage-${scenario}`);
  });
}

test('unreadable address book', async ({ app, capture }) => {
  await app.open({ scenario: 'denied' });
  await failAddressBook(app, 'listContacts');
  await app.pressButton(app.t('common.openSettings'));
  await app.openTab('contacts');
  await capture('contacts-read-error');
  await delayAddressBook(app, 'listContacts', 10_000);
  await app.pressButton(app.t('common.retry'));
  await capture('contacts-loading');
});

test('groups', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('manage');
  await capture('manage');
  await app.openManageEntry(app.t('manage.groups'));
  await capture('groups-list');

  await app.getRow('Clients').click();
  await capture('groups-members');
  await app.pressButton(app.t('common.more'));
  await capture('groups-actions');
  await app.pressButton(app.t('groups.deleteGroup'));
  await capture('groups-delete');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.back'));

  await app.pressButton(app.t('groups.newGroup'));
  await page.getByRole('textbox').fill('Family');
  await app.pressButton(app.t('common.save'));
  await capture('groups-name-error');
  await page.getByRole('textbox').fill('Book club');
  await app.pressButton(app.t('common.save'));
  await capture('groups-no-members');
  await app.pressButton(app.t('groups.addMembers'));
  await page.getByRole('checkbox').first().click();
  await capture('groups-add-members');
});

test('no groups', async ({ app, capture }) => {
  await app.open({ scenario: 'empty' });
  await app.openManageEntry(app.t('manage.groups'));
  await capture('groups-empty');
});
