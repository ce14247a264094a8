import type { Locator } from '@playwright/test';

import type { Contact } from '../../src/services/contacts/contact';
import { addContacts } from './addressBookSteps';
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

/** Opens the newest merge in Operation History. */
export async function openLatestMerge(app: PreviewPage, keptName: string): Promise<void> {
  await app.openManageEntry(app.t('manage.history'));
  await app.page.getByRole('button', { name: keptName }).first().click();
}
