import { expect } from '@playwright/test';

import { delayAddressBook } from '../../dev/browserTests/addressBookSteps';
import {
  getGroup,
  mergeGroup,
  openDuplicates,
  openDuplicatesWith,
  openLatestMerge,
  openReview,
  startMergeAll,
} from '../../dev/browserTests/duplicatesSteps';
import { test } from '../../dev/browserTests/previewTest';
import { createPerson } from '../support/createPerson';

const EMAILS = [{ label: 'work', address: 'ann@example.com' }];
const ANN_PAIR = [
  createPerson('Ann Lee', '415-555-0100'),
  createPerson('Ann Lee', '+1 415 555 0100', { emails: EMAILS }),
];
const BOB_PAIR = [createPerson('Bob Ray', '415-555-0101'), createPerson('Bob Ray', '4155550101')];
const NAMESAKES = [createPerson('Cy Fox', '415-555-0102'), createPerson('Cy Fox', '415-555-0103')];

async function readGivenNames(app) {
  return (await app.readContacts()).map((contact) => contact.givenName).sort();
}

test('a merge leaves one contact with both details', async ({ app }) => {
  await openDuplicatesWith(app, ANN_PAIR);

  await mergeGroup(app, 'Ann Lee');

  await expect(app.getText('No duplicates')).toBeVisible();
  expect(await app.readContacts()).toMatchObject([{ id: 'contact-1', emails: EMAILS }]);
});

test('the notice after a merge undoes it', async ({ app }) => {
  await openDuplicatesWith(app, ANN_PAIR);
  await mergeGroup(app, 'Ann Lee');

  await app.pressButton('Undo');

  await expect(app.getText('Merge undone')).toBeVisible();
  expect(await app.readContacts()).toMatchObject([{ emails: [] }, { emails: EMAILS }]);
});

test('Operation History undoes a merge after a restart', async ({ app }) => {
  await openDuplicatesWith(app, ANN_PAIR);
  await mergeGroup(app, 'Ann Lee');
  await expect(app.getText('No duplicates')).toBeVisible();
  await app.relaunch();
  await openLatestMerge(app, 'Ann Lee');

  await app.pressButton('Undo merge');

  await expect(app.getText('In your contacts')).toBeVisible();
  expect(await app.readContacts()).toMatchObject([{ emails: [] }, { emails: EMAILS }]);
});

test('the review keeps the chosen contact', async ({ app }) => {
  await openDuplicatesWith(app, [ANN_PAIR[0], createPerson('Annie Lee', '4155550100')]);
  await openReview(app, 'Annie Lee');

  await app.pressButton('Keep a different contact');
  await app.getRow('Annie Lee', 'radio').click();
  await app.pressButton('Merge 2 contacts');

  await expect.poll(() => readGivenNames(app)).toEqual(['Annie']);
});

test('the review leaves an excluded member alone', async ({ app }) => {
  await openDuplicatesWith(app, [...ANN_PAIR, createPerson('Max Lee', '4155550100')]);
  await openReview(app, 'Max Lee');

  await app.getRow('Max Lee', 'checkbox').click();
  await app.pressButton('Merge 2 contacts');

  await expect.poll(() => readGivenNames(app)).toEqual(['Ann', 'Max']);
});

test('"Not the same" is remembered after a restart', async ({ app }) => {
  await openDuplicatesWith(app, NAMESAKES);
  await app.pressButton('Not the same');

  await app.relaunch();
  await app.openManageEntry('Duplicates');

  await expect(app.getText('1 group is marked “Not the same”.')).toBeVisible();
});

for (const label of ['Undo', 'Show again']) {
  test(`"${label}" brings a dismissed group back`, async ({ app }) => {
    await openDuplicatesWith(app, NAMESAKES);
    await app.pressButton('Not the same');

    await app.pressButton(label);

    await expect(getGroup(app, 'Cy Fox')).toBeVisible();
  });
}

test('"Merge all" leaves out namesakes', async ({ app }) => {
  await openDuplicatesWith(app, [...ANN_PAIR, ...BOB_PAIR, ...NAMESAKES]);

  await startMergeAll(app);

  await expect(app.getText('Merge finished')).toBeVisible();
  expect(await readGivenNames(app)).toEqual(['Ann', 'Bob', 'Cy', 'Cy']);
});

test('"Merge all" stops after the current group when cancelled', async ({ app }) => {
  await openDuplicatesWith(app, [...ANN_PAIR, ...BOB_PAIR]);
  await delayAddressBook(app, 'deleteContact', 3000);
  await startMergeAll(app);
  await expect(app.getText('Merging contacts')).toBeVisible();

  await app.pressButton('Cancel');

  await expect(app.getText('Merge stopped')).toBeVisible({ timeout: 10_000 });
  expect(await readGivenNames(app)).toEqual(['Ann', 'Bob', 'Bob']);
});

test('"Undo all" reverts "Merge all"', async ({ app }) => {
  await openDuplicatesWith(app, [...ANN_PAIR, ...BOB_PAIR]);
  await startMergeAll(app);

  await app.pressButton('Undo all');

  await expect(app.getText('Undid 2 of 2 merges')).toBeVisible();
  expect(await readGivenNames(app)).toEqual(['Ann', 'Ann', 'Bob', 'Bob']);
});

test('the review says that unshown details cannot be restored', async ({ app }) => {
  await openDuplicates(app);

  await openReview(app, 'Ben Okafor');

  await expect(app.getText(app.t('recycleBin.notRestorable'))).toBeInViewport();
});

test('the review of a contact that was deleted elsewhere says that it is gone', async ({ app }) => {
  await openDuplicates(app);
  await expect(getGroup(app, 'Ben Okafor')).toBeVisible();
  await app.page.evaluate(() => window.preview.addressBook.state.contacts.delete('benDuplicate'));

  await openReview(app, 'Ben Okafor');

  await expect(app.getText('This contact is gone')).toBeVisible();
});
