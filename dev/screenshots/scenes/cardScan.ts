import {
  BLANK_CARD,
  chooseCardPhotos,
  EXISTING_PERSON_CARD,
  openCardScan,
  openDraft,
  takeCardPhotos,
  waitForDraft,
} from '../../browserTests/cardScanSteps';
import { test } from '../sceneTest';

test('permissions', async ({ app, capture }) => {
  await openCardScan(app, { camera: 'denied' });
  await capture('cardScan-camera-denied');
  await openCardScan(app, { camera: 'denied', library: 'denied' });
  await capture('cardScan-both-denied');
});

test('camera failure', async ({ app, capture }) => {
  await openCardScan(app);
  await app.page.evaluate(() => {
    Object.assign(window.preview.services.camera, {
      Viewfinder: ({ onError }: { onError: () => void }) => void setTimeout(onError),
    });
  });
  await app.pressButton(app.t('cardScan.takePhotos'));
  await capture('cardScan-camera-failed');
});

test('reading', async ({ app, capture }) => {
  await openCardScan(app);
  await app.page.evaluate(() => {
    window.preview.services.textReader.readLines = () => new Promise(() => undefined);
  });
  await chooseCardPhotos(app, [EXISTING_PERSON_CARD]);
  await capture('cardScan-list-reading');
  await openDraft(app, app.t('cardScan.reading'));
  await capture('cardScan-draft-reading');
});

test('scan, review and save', async ({ app, capture }) => {
  await openCardScan(app);
  await capture('cardScan-intro');
  await app.pressButton(app.t('cardScan.takePhotos'));
  await takeCardPhotos(app, 2);
  await capture('cardScan-camera');
  await app.pressButton(app.t('common.done'));
  await chooseCardPhotos(app, [EXISTING_PERSON_CARD, BLANK_CARD]);
  await waitForDraft(app, app.t('cardScan.noText'));
  await capture('cardScan-list');

  await openDraft(app, '周文静');
  await capture('cardScan-draft');
  await app.page.getByRole('textbox').last().fill('zhou@');
  await app.pressButton(app.t('cardScan.saveContact'));
  await capture('cardScan-draft-invalid');
  await app.pressButton(app.t('common.back'));

  await openDraft(app, app.t('cardScan.noText'));
  await capture('cardScan-draft-no-text');
  await app.pressButton(app.t('common.back'));

  await openDraft(app, 'Zack Taylor');
  await capture('cardScan-draft-duplicate');
  await app.pressButton(app.t('cardScan.saveContact'));
  await capture('cardScan-confirm-duplicate');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.back'));

  await app.pressButton(app.t('cardScan.saveAll', { count: 1 }));
  await capture('cardScan-partly-saved');
  await app.pressButton(app.t('cardScan.discardAll'));
  await capture('cardScan-confirm-discard');
  await app.pressButton(app.t('cardScan.discard'));
  await capture('cardScan-saved');
});
