import { expect } from '@playwright/test';

import type { PreviewPage } from './PreviewPage';

const RELEASE_EVENT = 'releaseNicknameWrite';
const JOB_TIMEOUT_MS = 90_000;

export async function selectSegment(app: PreviewPage, label: string): Promise<void> {
  await app.page.getByRole('radio', { name: label, exact: true }).click();
}

/** Presses Write tags for the first time, which shows the one-time explanation. */
export async function startFirstBatch(app: PreviewPage): Promise<void> {
  await app.pressButton(app.t('tagging.batch.write'));
  await app.pressButton(app.t('common.continue'));
}

export async function waitForSummary(app: PreviewPage): Promise<void> {
  const doneButton = app.page.getByRole('button', { name: app.t('common.done') });
  await expect(doneButton).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await expect(app.getSheet()).toHaveCount(0);
}

export async function closeSummary(app: PreviewPage): Promise<void> {
  await waitForSummary(app);
  await app.pressButton(app.t('common.done'));
}

/** Runs a first Letters batch, and ends on the Manage tab. */
export async function tagAllContacts(app: PreviewPage): Promise<void> {
  await app.openManageEntry(app.t('manage.batchWrite'));
  await startFirstBatch(app);
  await closeSummary(app);
}

export async function openTagSettings(app: PreviewPage, contactName: string): Promise<void> {
  await app.openContact(contactName);
  await app.pressButton(app.t('details.tags'));
}

export async function createRuleSet(app: PreviewPage, name: string): Promise<void> {
  await app.pressButton(app.t('tagging.rules.create'));
  await app.page.getByRole('textbox', { name: app.t('tagging.ruleEditor.name') }).fill(name);
  await app.pressButton(
    app.t('tagging.ruleEditor.add', { name: app.t('tagging.components.digits') }),
  );
  await app.pressButton(app.t('common.save'));
}

export async function importBackupFile(app: PreviewPage, buffer: Buffer): Promise<void> {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer };
  await app.chooseFiles(app.t('tagging.backupFile.import'), file);
}

/** Exports from the open backup file sheet, and returns the file's content. */
export async function exportBackupFile(app: PreviewPage): Promise<Buffer> {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(app.t('tagging.backupFile.export'));
  const stream = await (await downloadPromise).createReadStream();
  return Buffer.concat(await stream.toArray());
}

export async function readNickname(app: PreviewPage, contactId: string): Promise<string | null> {
  return (await app.readContact(contactId))?.nickname ?? null;
}

/** Edits a nickname as another app would. */
export function setNicknameExternally(
  app: PreviewPage,
  contactId: string,
  nickname: string,
): Promise<void> {
  return app.page.evaluate(
    (edit) => window.preview.addressBook.setNickname(edit.contactId, edit.nickname),
    { contactId, nickname },
  );
}

export function setReadOnlyContacts(app: PreviewPage, contactIds: string[]): Promise<void> {
  return app.page.evaluate((ids) => {
    const { readOnlyIds } = window.preview.addressBook;
    readOnlyIds.clear();
    for (const id of ids) readOnlyIds.add(id);
  }, contactIds);
}

/** Write number `writeCount` takes effect, but does not return until `releaseWrite`. */
function blockWrite(app: PreviewPage, writeCount: number): Promise<void> {
  return app.page.evaluate(
    ({ blockedCount, eventName }) => {
      const { addressBook } = window.preview;
      const setNickname = addressBook.setNickname.bind(addressBook);
      let count = 0;
      addressBook.setNickname = async (contactId, nickname) => {
        await setNickname(contactId, nickname);
        if (++count !== blockedCount) return;
        document.body.dataset.isWriteBlocked = 'true';
        await new Promise((resolve) => window.addEventListener(eventName, resolve));
      };
    },
    { blockedCount: writeCount, eventName: RELEASE_EVENT },
  );
}

async function waitForBlockedWrite(app: PreviewPage): Promise<void> {
  await app.page.waitForFunction(() => document.body.dataset.isWriteBlocked);
}

export async function releaseWrite(app: PreviewPage): Promise<void> {
  await app.page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), RELEASE_EVENT);
}

/** Starts a first Letters batch, and leaves it blocked in write number `writeCount`. */
export async function startBlockedBatch(app: PreviewPage, writeCount: number): Promise<void> {
  await blockWrite(app, writeCount);
  await app.openManageEntry(app.t('manage.batchWrite'));
  await startFirstBatch(app);
  await waitForBlockedWrite(app);
}
