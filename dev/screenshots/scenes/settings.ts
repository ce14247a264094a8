import path from 'node:path';

import { test } from '../sceneTest';

const BACKGROUND_IMAGE_PATH = path.resolve(__dirname, '../../../assets/icons/sunrise.png');

test('settings', async ({ app, page, capture }) => {
  await app.open({ platform: 'android' });
  await app.openTab('settings');
  await capture('settings');

  await app.getRow(app.t('settings.theme')).click();
  await capture('settings-theme');
  await page.getByRole('radio', { checked: true }).click();

  await app.getRow(app.t('settings.candidateLabel')).click();
  await capture('settings-candidate-display');
  await page.getByRole('radio', { checked: true }).click();

  await app.getRow(app.t('settings.appIcon')).click();
  await capture('settings-app-icon');
  await app.getRow(app.t('settings.icons.sunrise'), 'radio').click();
  await capture('settings-app-icon-warning');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.back'));

  await app.getRow(app.t('settings.about')).click();
  await capture('settings-about');
  await app.pressButton(app.t('common.back'));
  await capture('settings-end');

  await app.getRow(app.t('settings.background')).click();
  await capture('settings-background');
  await app.chooseFiles(app.t('settings.chooseImage'), BACKGROUND_IMAGE_PATH);
  await app.getRow(app.t('settings.removeImage')).waitFor();
  await capture('settings-background-chosen');
  await app.pressButton(app.t('common.back'));
  await app.openTab('contacts');
  await capture('settings-background-image');
});
