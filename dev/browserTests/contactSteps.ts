import type { Locator } from '@playwright/test';
import path from 'node:path';

import type { PreviewPage } from './PreviewPage';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icons/sunrise.png');

export function getInput(app: PreviewPage, label: string): Locator {
  return app.page.getByRole('textbox', { name: label, exact: true });
}

/** The input of a phone, email or website row. `position` is 1-based. */
export function getRowInput(
  app: PreviewPage,
  list: 'phones' | 'emails' | 'websites',
  position: number,
): Locator {
  return getInput(app, app.t('editor.rowName', { name: app.t(`fields.${list}`), position }));
}

export async function openEditor(app: PreviewPage, name: string): Promise<void> {
  await app.openContact(name);
  await app.pressButton(app.t('common.edit'));
}

export async function openNewContactEditor(app: PreviewPage): Promise<void> {
  await app.openTab('contacts');
  await app.pressButton(app.t('contacts.newContact'));
}

/** Chooses a photo from the open photo sheet. */
export function choosePhoto(app: PreviewPage, optionLabel: string): Promise<void> {
  return app.chooseFiles(optionLabel, PHOTO_PATH);
}

/** Deletes a contact from its Details. */
export async function deleteContact(app: PreviewPage, name: string): Promise<void> {
  await app.openContact(name);
  await app.pressButton(app.t('details.deleteContact'));
  await app.pressButton(app.t('common.delete'));
  await app.getText(app.t('recycleBin.deleted', { count: 1 })).waitFor();
}
