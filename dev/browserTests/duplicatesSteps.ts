import type { Locator } from '@playwright/test';

import { createContact, type Contact } from '../../src/services/contacts/contact';
import type { PreviewOptions, PreviewPage } from './PreviewPage';

/** Opens Duplicates on the demo contacts. */
export async function openDuplicates(app: PreviewPage, options?: PreviewOptions): Promise<void> {
  await app.open(options);
  await app.openManageEntry(app.t('manage.duplicates'));
}

/** Opens Duplicates on an address book that holds only `contacts`. */
export async function openDuplicatesWith(
  app: PreviewPage,
  contacts: Partial<Contact>[],
  options?: PreviewOptions,
): Promise<void> {
  await openDuplicates(app, { ...options, scenario: 'empty' });
  await addContacts(app, contacts);
}

/** Adds contacts from outside the app. They get the ids `contact-1`, `contact-2` and so on. */
export function addContacts(app: PreviewPage, contacts: Partial<Contact>[]): Promise<void> {
  return app.page.evaluate(async (newContacts) => {
    for (const contact of newContacts) await window.preview.addressBook.addContact(contact);
  }, contacts.map(createContact));
}

export function getGroup(app: PreviewPage, memberName: string): Locator {
  return app.page.getByTestId('duplicate-group').filter({ hasText: memberName });
}

export function openReview(app: PreviewPage, memberName: string): Promise<void> {
  const name = app.t('duplicates.reviewMerge');
  return getGroup(app, memberName).getByRole('button', { name }).click();
}

export async function mergeGroup(
  app: PreviewPage,
  memberName: string,
  memberCount = 2,
): Promise<void> {
  await openReview(app, memberName);
  await app.pressButton(app.t('duplicates.review.action', { count: memberCount }));
}

export async function startMergeAll(app: PreviewPage): Promise<void> {
  await app.getRow(app.t('duplicates.mergeAll.confirm')).click();
  await app.pressButton(app.t('duplicates.mergeAll.confirm'));
}

/** Slows each delete down, so that a job lasts long enough to be seen and cancelled. */
export function delayDeletes(app: PreviewPage, delayMs: number): Promise<void> {
  return app.page.evaluate((timeoutMs) => {
    const { addressBook } = window.preview;
    const deleteContact = addressBook.deleteContact.bind(addressBook);
    addressBook.deleteContact = async (contactId) => {
      await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      return deleteContact(contactId);
    };
  }, delayMs);
}

/** Opens the newest merge in Operation History. */
export async function openLatestMerge(app: PreviewPage, keptName: string): Promise<void> {
  await app.openManageEntry(app.t('manage.history'));
  await app.page.getByRole('button', { name: keptName }).first().click();
}
