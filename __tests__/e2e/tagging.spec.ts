import { expect } from '@playwright/test';

import { typeKeys } from '../../dev/browserTests/dialerSteps';
import { test } from '../../dev/browserTests/previewTest';
import {
  closeSummary,
  createRuleSet,
  exportBackupFile,
  importBackupFile,
  openTagSettings,
  readNickname,
  releaseWrite,
  selectSegment,
  setNicknameExternally,
  setReadOnlyContacts,
  startBlockedBatch,
  startFirstBatch,
  tagAllContacts,
  waitForSummary,
} from '../../dev/browserTests/taggingSteps';

async function restoreAll(app) {
  await app.openManageEntry('Backup & Restore');
  await app.pressButton('Restore all');
  await app.pressButton('Restore');
  await waitForSummary(app);
}

async function countChangedContacts(app, originalContacts) {
  const contacts = await app.readContacts();
  return contacts.filter(({ nickname }, index) => nickname !== originalContacts[index].nickname)
    .length;
}

test('5,000 contacts end as they began after typing, tagging and restoring', async ({ app }) => {
  test.slow();
  await app.open({ scenario: 'large' });
  const originalContacts = await app.readContacts();
  await typeKeys(app, '9225829567');
  await expect(app.getText('Zack Taylor').first()).toBeVisible();

  await tagAllContacts(app);
  expect(await countChangedContacts(app, originalContacts)).toBeGreaterThan(4900);
  await restoreAll(app);

  expect(await app.readContacts()).toEqual(originalContacts);
});

test('Cancel responds during a batch of 5,000 contacts', async ({ app }) => {
  await app.open({ scenario: 'large' });
  await app.openManageEntry('Batch Write');
  await startFirstBatch(app);
  await expect(app.getSheet().getByText(/^[1-9][\d,]* of 5,000$/)).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getText(/contacts were not reached/)).toBeVisible();
});

test.describe('with the demo contacts', () => {
  test.beforeEach(({ app }) => app.open());

  test('a refused write is listed with its reason and can be retried', async ({ app }) => {
    await setReadOnlyContacts(app, ['zack']);
    await app.openManageEntry('Batch Write');
    await startFirstBatch(app);
    await expect(app.getText('The account may be read-only')).toBeVisible();
    await setReadOnlyContacts(app, []);
    await app.pressButton('Retry 1 contact');
    await expect.poll(() => readNickname(app, 'zack')).toBe('Zack ZT');
  });

  test('Cancel stops after the current contact', async ({ app }) => {
    const originalContacts = await app.readContacts();
    await startBlockedBatch(app, 10);
    await app.pressButton('Cancel');
    await releaseWrite(app);
    await expect(app.page.getByRole('group', { name: 'Written: 10' })).toBeVisible();
    expect(await countChangedContacts(app, originalContacts)).toBe(10);
  });

  test('a killed batch resumes at the next launch', async ({ app }) => {
    await startBlockedBatch(app, 10);
    await app.relaunch();
    await app.pressButton('Resume');
    await waitForSummary(app);
    expect(await readNickname(app, 'zack')).toBe('Zack ZT');
  });

  test('a killed batch can be stopped and restored', async ({ app }) => {
    const originalContacts = await app.readContacts();
    await startBlockedBatch(app, 10);
    await app.relaunch();
    await app.pressButton('Stop here');
    await restoreAll(app);
    expect(await countChangedContacts(app, originalContacts)).toBe(0);
  });

  test('losing access stops a batch, which resumes when access returns', async ({ app, page }) => {
    await startBlockedBatch(app, 10);
    await page.evaluate(() => void (window.preview.addressBook.state.permission = 'denied'));
    await releaseWrite(app);
    await expect(page.getByText('Ninekey lost access to your contacts')).toBeVisible();
    await app.pressButton('Open Settings');
    await app.pressButton('Resume');
    await expect(app.getText('Tags written')).toBeVisible();
  });

  test('Custom mode writes a new rule set in its order', async ({ app }) => {
    await app.openManageEntry('Rules');
    await createRuleSet(app, 'Work phone');
    await app.getRow('Work phone').click();
    await app.pressButton('Edit or rename');
    await app.pressButton('Move Keypad digits up');
    await app.pressButton('Save');
    await app.getRow('Work phone').click();
    await app.pressButton('Use in Batch Write');
    await startFirstBatch(app);
    await waitForSummary(app);
    expect(await readNickname(app, 'zack')).toBe('Zack 98 ZT');
  });

  test('a copy of a built-in rule set has its tags', async ({ app }) => {
    await app.openManageEntry('Rules');
    await app.getRow('Combo').click();
    await app.pressButton('Make a copy');
    await app.pressButton('Save');
    await expect(app.getRow('Combo copy')).toContainText('zacktaylor');
  });

  test('a rule set can be moved up', async ({ app, page }) => {
    await app.openManageEntry('Rules');
    await createRuleSet(app, 'Work phone');
    await createRuleSet(app, 'Car');
    await app.getRow('Car').click();
    await app.pressButton('Move up');
    const userRows = page.getByRole('button', { name: /^(Work phone|Car)/ });
    await expect(userRows).toHaveText([/^Car/, /^Work phone/]);
  });

  test('a rule set is deleted after a confirmation', async ({ app }) => {
    await app.openManageEntry('Rules');
    await createRuleSet(app, 'Car');
    await app.getRow('Car').click();
    await app.pressButton('Delete');
    await app.getText('Delete “Car”?').waitFor();
    await app.pressButton('Delete');
    await expect(app.getText('No rule sets yet')).toBeVisible();
  });

  test('Tag settings saves the nickname that it previews', async ({ app, page }) => {
    await openTagSettings(app, 'Zack Taylor');
    await app.getRow('98', 'checkbox').click();
    await page.getByRole('textbox', { name: 'Your own tags' }).pressSequentially('boss, gym');
    await expect(app.getText('Zack 98 boss gym')).toBeVisible();
    await app.pressButton('Save');
    await app.pressButton('Continue');
    await expect.poll(() => readNickname(app, 'zack')).toBe('Zack 98 boss gym');
  });

  test('editing tags turns on Skip in Batch Write', async ({ app }) => {
    await openTagSettings(app, 'Zack Taylor');
    await app.getRow('98', 'checkbox').click();
    await expect(app.getRow('Skip in Batch Write', 'switch')).toBeChecked();
  });

  test('Skip in Batch Write stays off once it is saved off', async ({ app }) => {
    await openTagSettings(app, 'Zack Taylor');
    await app.getRow('98', 'checkbox').click();
    await app.getRow('Skip in Batch Write', 'switch').click();
    await app.pressButton('Save');
    await app.pressButton('Continue');
    await app.pressButton('Tags');
    await expect(app.getRow('Skip in Batch Write', 'switch')).not.toBeChecked();
  });

  test('closing the contact picker returns to the one-contact test', async ({ app }) => {
    await app.openManageEntry('Batch Write');
    await app.pressButton('Try one contact first');
    await app.pressButton('Choose another contact');
    await app.pressButton('Cancel');
    await expect(app.getRow('Tag this contact')).toBeVisible();
  });

  test.describe('the one-contact test', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.openManageEntry('Batch Write');
      await app.pressButton('Try one contact first');
      await app.pressButton('Choose another contact');
      await page.getByRole('searchbox').fill('Zack Taylor');
      await app.getRow('Zack Taylor').first().click();
      await app.pressButton('Tag this contact');
      await app.pressButton('Continue');
      await app.pressButton('No, it didn’t');
    });

    test('tries the next mode alone and selects it when it works', async ({ app, page }) => {
      await app.pressButton('Try Digits');
      await app.pressButton('Yes, it found them');
      await app.pressButton('Continue with Digits');
      await expect(page.getByRole('radio', { name: 'Digits' })).toBeChecked();
      expect(await readNickname(app, 'zack')).toBe('Zack 98');
    });

    test('can be undone', async ({ app }) => {
      await app.pressButton('Undo the test');
      await expect.poll(() => readNickname(app, 'zack')).toBe('Zack');
    });
  });

  test("Clear matched returns the user's own nicknames", async ({ app }) => {
    const originalContacts = await app.readContacts();
    await tagAllContacts(app);
    await app.openManageEntry('Clear tags');
    await app.pressButton('Clear matched tags');
    await app.pressButton('Clear');
    await waitForSummary(app);
    expect(await countChangedContacts(app, originalContacts)).toBe(0);
  });

  test('Clear all can be undone from Operation History', async ({ app }) => {
    await app.openManageEntry('Clear tags');
    await selectSegment(app, 'All nicknames');
    await app.pressButton('Clear all nicknames');
    await app.pressButton('Clear');
    await closeSummary(app);
    expect(await readNickname(app, 'zack')).toBeNull();

    await app.openManageEntry('Operation History');
    await app.getRow('Clear all nicknames').click();
    await app.pressButton('Undo');
    await app.getSheet().getByRole('button', { name: 'Undo' }).click();
    await expect.poll(() => readNickname(app, 'zack')).toBe('Zack');
  });

  test('restoring a selection leaves the other contacts tagged', async ({ app, page }) => {
    await tagAllContacts(app);
    await app.openManageEntry('Backup & Restore');
    await page.getByRole('searchbox').fill('coco');
    await app.getRow('Chloé Dubois', 'checkbox').click();
    await app.pressButton('Restore 1 selected');
    await app.pressButton('Restore');
    await waitForSummary(app);
    expect(await readNickname(app, 'chloe')).toBe('Coco');
    expect(await readNickname(app, 'zack')).toBe('Zack ZT');
  });

  for (const [choice, expectedNickname] of [
    ['Restore, but keep the edit', 'Zacky'],
    ['Restore the exact originals', 'Zack'],
  ]) {
    test(`a conflict offers "${choice}"`, async ({ app }) => {
      await tagAllContacts(app);
      await setNicknameExternally(app, 'zack', 'Zacky ZT');
      await app.openManageEntry('Backup & Restore');
      await expect(app.getText('Edited later')).toBeVisible();
      await app.pressButton('Restore all');
      await app.pressButton(choice);
      await waitForSummary(app);
      expect(await readNickname(app, 'zack')).toBe(expectedNickname);
    });
  }

  test('an exported backup file restores after a reinstall', async ({ app }) => {
    await tagAllContacts(app);
    await app.openManageEntry('Backup & Restore');
    await app.pressButton('Backup file');
    const backupFile = await exportBackupFile(app);

    await app.open({ scenario: 'default' });
    await setNicknameExternally(app, 'zack', 'Zack ZT');
    await app.openManageEntry('Backup & Restore');
    await importBackupFile(app, backupFile);
    await app.pressButton('Done');
    await app.pressButton('Restore all');
    await app.pressButton('Restore');
    await expect.poll(() => readNickname(app, 'zack')).toBe('Zack');
  });

  test('a wrong backup file is refused', async ({ app }) => {
    await app.openManageEntry('Backup & Restore');
    await importBackupFile(app, Buffer.from('BEGIN:VCARD'));
    await expect(app.getSheet()).toContainText('It is not a Ninekey backup file');
  });
});
