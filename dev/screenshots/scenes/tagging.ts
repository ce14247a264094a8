import {
  closeSummary,
  createRuleSet,
  exportBackupFile,
  importBackupFile,
  openTagSettings,
  releaseWrite,
  selectSegment,
  setNicknameExternally,
  setReadOnlyContacts,
  startBlockedBatch,
  tagAllContacts,
  waitForSummary,
} from '../../browserTests/taggingSteps';
import { test } from '../sceneTest';

test('batch write', async ({ app, capture }) => {
  await app.open();
  await setReadOnlyContacts(app, ['anna', 'longName']);
  await app.openManageEntry(app.t('manage.batchWrite'));
  await capture('tagging-batch');
  await selectSegment(app, app.t('tagging.modes.custom'));
  await capture('tagging-batch-no-rule-set');
  await createRuleSet(app, 'Work phone');
  await capture('tagging-batch-custom');
  await selectSegment(app, app.t('tagging.modes.combo'));
  await capture('tagging-batch-combo');
  await app.pressButton(app.t('tagging.batch.write'));
  await capture('tagging-notice');
  await app.pressButton(app.t('common.continue'));
  await waitForSummary(app);
  await capture('tagging-summary-failures');
  await setReadOnlyContacts(app, []);
  await app.pressButton(app.t('tagging.summary.retry', { count: 2 }));
  await app.getText(app.t('tagging.summary.tagged')).waitFor();
  await capture('tagging-summary');
  await closeSummary(app);
  await app.openManageEntry(app.t('manage.batchWrite'));
  await capture('tagging-batch-up-to-date');
  await app.pressButton(app.t('common.back'));
  await capture('manage-all-tagged');
});

test('cancel', async ({ app, capture }) => {
  await app.open();
  await startBlockedBatch(app, 180);
  await capture('tagging-progress');
  await app.pressButton(app.t('common.cancel'));
  await releaseWrite(app);
  await waitForSummary(app);
  await capture('tagging-summary-stopped');
  await closeSummary(app);
  await capture('manage-partly-tagged');
});

test('resume', async ({ app, capture }) => {
  await app.open();
  await startBlockedBatch(app, 120);
  await app.relaunch();
  await app.getSheet().waitFor();
  await capture('tagging-resume');
  await app.page.getByLabel(app.t('common.close')).click({ position: { x: 10, y: 10 } });
  await app.openManageEntry(app.t('manage.history'));
  await capture('tagging-history-interrupted');
  await app.getText(app.t('tagging.history.interrupted')).click();
  await capture('tagging-operation-interrupted');
});

test('one-contact test', async ({ app, capture }) => {
  await app.open();
  await app.openManageEntry(app.t('manage.batchWrite'));
  await app.pressButton(app.t('tagging.trial.title'));
  await capture('tagging-trial');
  await app.pressButton(app.t('tagging.trial.chooseContact'));
  await capture('tagging-trial-choose');
  await app.page.getByRole('searchbox').fill('Zack Taylor');
  await app.getRow('Zack Taylor').first().click();
  await app.pressButton(app.t('tagging.trial.write'));
  await app.pressButton(app.t('common.continue'));
  await app.pressButton(app.t('tagging.trial.notFound'));
  await capture('tagging-trial-next');
  await app.pressButton(app.t('tagging.trial.tryMode', { mode: app.t('tagging.modes.digits') }));
  await app.pressButton(app.t('tagging.trial.notFound'));
  await app.pressButton(app.t('tagging.trial.tryMode', { mode: app.t('tagging.modes.combo') }));
  await capture('tagging-trial-question');
  await app.pressButton(app.t('tagging.trial.notFound'));
  await capture('tagging-trial-exhausted');
  await app.pressButton(app.t('tagging.trial.undo'));
  await app.pressButton(app.t('tagging.trial.title'));
  await app.pressButton(app.t('tagging.trial.write'));
  await app.pressButton(app.t('tagging.trial.found'));
  await capture('tagging-trial-found');
});

test('rules', async ({ app, capture }) => {
  await app.open();
  await app.openManageEntry(app.t('manage.rules'));
  await capture('tagging-rules-empty');
  await createRuleSet(app, 'Work phone');
  await createRuleSet(app, 'Car display');
  await capture('tagging-rules');
  await app.getRow('Work phone').click();
  await capture('tagging-rules-actions');
  await app.pressButton(app.t('tagging.rules.edit'));
  await capture('tagging-rule-editor');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('tagging.rules.create'));
  const initials = app.t('tagging.components.initials');
  await app.pressButton(app.t('tagging.ruleEditor.remove', { name: initials }));
  await app.pressButton(app.t('common.save'));
  await capture('tagging-rule-editor-errors');
});

test('tag settings', async ({ app, capture }) => {
  await app.open();
  await openTagSettings(app, 'Zack Taylor');
  await capture('tagging-settings-untagged');
  await app.getRow('ZT', 'checkbox').click();
  const customField = app.page.getByRole('textbox', { name: app.t('tagging.single.customTags') });
  await customField.fill('harbor');
  await capture('tagging-settings');
  await customField.fill('x'.repeat(260));
  await capture('tagging-settings-too-long');
  await app.page.evaluate(() => window.preview.addressBook.deleteContact('zack'));
  await app.getText(app.t('details.missingTitle')).waitFor();
  await capture('tagging-settings-missing');
});

test('backups, clear and history', async ({ app, capture }) => {
  await app.open();
  await tagAllContacts(app);
  await setNicknameExternally(app, 'zack', 'Zacky ZT');
  await app.openManageEntry(app.t('manage.backups'));
  await app.getText(app.t('tagging.backups.conflicts', { count: 1 })).waitFor();
  await capture('tagging-backups');
  await app.pressButton(app.t('tagging.backupFile.title'));
  await capture('tagging-backup-file');
  const backupFile = await exportBackupFile(app);
  await app.pressButton(app.t('tagging.backupFile.title'));
  await importBackupFile(app, backupFile);
  await app.getText(app.t('tagging.backupFile.existing')).waitFor();
  await capture('tagging-backup-imported');
  await app.pressButton(app.t('common.done'));
  await app.page.getByRole('searchbox').fill('qqqq');
  await capture('tagging-backups-no-results');
  await app.page.getByRole('searchbox').fill('');
  await app.getRow('Zack Taylor', 'checkbox').first().click();
  await app.pressButton(app.t('tagging.backups.restoreSelected', { total: 1 }));
  await capture('tagging-restore-conflict');
  await app.pressButton(app.t('tagging.backups.keepEdits', { count: 1 }));
  await closeSummary(app);
  await app.pressButton(app.t('common.back'));

  await app.openManageEntry(app.t('manage.clearTags'));
  await capture('tagging-clear');
  await selectSegment(app, app.t('tagging.clear.all.label'));
  await app.pressButton(app.t('tagging.kinds.clearAll'));
  await capture('tagging-clear-confirm');
  await app.pressButton(app.t('tagging.clear.confirm'));
  await waitForSummary(app);
  await app.pressButton(app.t('tagging.summary.viewChanges'));
  await capture('tagging-operation');
  await app.pressButton(app.t('common.undo'));
  await capture('tagging-undo-confirm');
  await app.pressButton(app.t('common.undo'));
  await closeSummary(app);
  await app.openManageEntry(app.t('manage.history'));
  await capture('tagging-history');
});

test('clear without records or full access', async ({ app, capture }) => {
  await app.open({ scenario: 'limited' });
  await setNicknameExternally(app, 'zack', 'Zack ZT');
  await app.openManageEntry(app.t('manage.clearTags'));
  await app.getText(app.t('tagging.clear.guessed', { count: 1 })).waitFor();
  await capture('tagging-clear-unrecorded');
});

test('empty states', async ({ app, capture }) => {
  await app.open({ scenario: 'empty' });
  for (const entry of ['batchWrite', 'clearTags', 'history'] as const) {
    await app.openManageEntry(app.t(`manage.${entry}`));
    await capture(`tagging-${entry}-empty`);
    await app.pressButton(app.t('common.back'));
  }
  await app.openManageEntry(app.t('manage.backups'));
  await capture('tagging-backups-empty');
  await importBackupFile(app, Buffer.from('BEGIN:VCARD'));
  await capture('tagging-backup-invalid');
});
