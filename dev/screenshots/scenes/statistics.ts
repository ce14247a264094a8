import { addContacts } from '../../browserTests/addressBookSteps';
import { test } from '../sceneTest';

test('charts', async ({ app, capture }) => {
  await app.open();
  await app.openManageEntry(app.t('manage.statistics'));
  await capture('statistics');

  await app.getRow('Harbor Logistics').scrollIntoViewIfNeeded();
  await capture('statistics-companies');
  await app.getRow('Harbor Logistics').click();
  await capture('statistics-contacts');
});

test('empty', async ({ app, capture }) => {
  await app.open({ scenario: 'empty' });
  await app.openManageEntry(app.t('manage.statistics'));
  await capture('statistics-empty');

  await addContacts(app, [{ givenName: 'Zack' }]);
  await app.getText(app.t('statistics.noCompanies')).waitFor();
  await capture('statistics-no-bars');
});
