import { expect } from '@playwright/test';

import type { Contact } from '../../../src/services/contacts/contact';
import { RETENTION_DAYS } from '../../../src/services/contacts/recycleBinRetention';
import { delayAddressBook, failAddressBook } from '../../browserTests/addressBookSteps';
import {
  getGroup,
  mergeGroup,
  openDuplicates,
  openDuplicatesWith,
  openLatestMerge,
  openReview,
  startMergeAll,
} from '../../browserTests/duplicatesSteps';
import type { PreviewPage } from '../../browserTests/PreviewPage';
import { test } from '../sceneTest';

const CONFLICTING_CONTACTS: Partial<Contact>[] = [
  {
    givenName: '涛',
    familyName: '王',
    company: '远航物流',
    phones: [{ label: 'mobile', number: '+86 138 0000 4321' }],
    note: '上海分公司',
  },
  {
    givenName: 'Tao',
    familyName: 'Wang',
    nickname: 'Tom',
    company: 'International Consolidated Shipping and Warehousing Partners',
    phones: [
      { label: 'mobile', number: '+8613800004321' },
      { label: 'work', number: '+86 10 5555 0100' },
    ],
    emails: [{ label: 'work', address: 'tao.wang.operations@consolidated-shipping.example.com' }],
    birthday: { year: 1986, month: 4, day: 12 },
    note: 'Met at the freight expo.',
  },
  { phones: [{ label: 'mobile', number: '+86 13800004321' }] },
];

function scrollToConflicts(app: PreviewPage): Promise<void> {
  const footnote = app.t('duplicates.result.conflictsFootnote', { days: RETENTION_DAYS });
  return app.getText(footnote).scrollIntoViewIfNeeded();
}

test('list and merge all', async ({ app, capture }) => {
  await openDuplicates(app);
  await expect(getGroup(app, 'Ben Okafor')).toBeVisible();
  await capture('duplicates-list');

  await app.getRow(app.t('duplicates.mergeAll.confirm')).click();
  await capture('duplicates-merge-all-confirm');

  await app.page.evaluate(() => window.preview.addressBook.readOnlyIds.add('ben'));
  await delayAddressBook(app, 'deleteContact', 1500);
  await app.pressButton(app.t('duplicates.mergeAll.confirm'));
  await capture('duplicates-merge-all-progress');
  await app.pressButton(app.t('common.cancel'));
  await expect(app.getText(app.t('duplicates.mergeAll.stoppedTitle'))).toBeVisible();
  await capture('duplicates-merge-all-stopped');
});

test('review', async ({ app, capture }) => {
  await openDuplicatesWith(app, CONFLICTING_CONTACTS);
  await expect(getGroup(app, '王涛')).toBeVisible();
  await capture('duplicates-check-first');

  await openReview(app, '王涛');
  await capture('merge-review');
  await scrollToConflicts(app);
  await capture('merge-review-conflicts');
  await app.pressButton(app.t('duplicates.review.changeKept'));
  await capture('merge-review-kept');
});

test('review without notes, and unreadable', async ({ app, capture }) => {
  await openDuplicates(app, { notes: 'off' });
  await openReview(app, 'Ben Okafor');
  await capture('merge-review-notes');

  await app.pressButton(app.t('common.back'));
  await failAddressBook(app, 'readContact');
  await openReview(app, 'Ben Okafor');
  await capture('merge-review-error');
  await delayAddressBook(app, 'readContact', 10_000);
  await app.pressButton(app.t('common.retry'));
  await capture('merge-review-loading');
});

test('merge all, finished', async ({ app, capture }) => {
  await openDuplicates(app);
  await startMergeAll(app);
  await expect(app.getText(app.t('duplicates.mergeAll.finishedTitle'))).toBeVisible();
  await capture('duplicates-merge-all-finished');
});

test('empty', async ({ app, capture }) => {
  await openDuplicatesWith(app, CONFLICTING_CONTACTS);
  await app.pressButton(app.t('duplicates.notTheSame'));
  await capture('duplicates-empty');
});

test('details', async ({ app, capture }) => {
  await openDuplicatesWith(app, CONFLICTING_CONTACTS);
  await mergeGroup(app, '王涛', 3);
  await expect(app.getText(app.t('duplicates.emptyTitle'))).toBeVisible();
  await app.relaunch();
  await openLatestMerge(app, '王涛');
  await capture('merge-details');
  await scrollToConflicts(app);
  await capture('merge-details-conflicts');

  await app.pressButton(app.t('duplicates.details.undo'));
  await app.getText(app.t('duplicates.details.status.undone')).first().scrollIntoViewIfNeeded();
  await capture('merge-details-undone');
});

test('details of an unfinished merge', async ({ app, capture }) => {
  await openDuplicates(app);
  await app.page.evaluate(() => window.preview.addressBook.readOnlyIds.add('benDuplicate'));
  await mergeGroup(app, 'Ben Okafor');
  await expect(app.getText(app.t('errors.writeRefused'))).toBeVisible();
  await app.relaunch();
  await openLatestMerge(app, 'Ben Okafor');
  await capture('merge-details-unfinished');
});
