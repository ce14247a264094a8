export const nicknameBackups = {
  backups: {
    searchPlaceholder: 'Search backups',
    original: 'Original',
    current: 'Now',
    edited: 'Edited later',
    conflicts: {
      one: '1 nickname was edited after its backup.',
      other: '%{count} nicknames were edited after their backup.',
    },
    conflictHint:
      'Keeping an edit removes only Ninekey’s tags. The exact original replaces the edit.',
    emptyTitle: 'No backups yet',
    emptyMessage:
      'Each nickname is backed up before its first change. Reinstalled Ninekey? Import your backup file.',
    noResultsMessage: 'No backed-up contact matches your search.',
    restoreAll: 'Restore all',
    restoreSelected: 'Restore %{total} selected',
    restore: 'Restore',
    restoreTitle: { one: 'Restore 1 nickname?', other: 'Restore %{count} nicknames?' },
    keepEdits: { one: 'Restore, but keep the edit', other: 'Restore, but keep the edits' },
    useOriginals: { one: 'Restore the exact original', other: 'Restore the exact originals' },
  },
  backupFile: {
    title: 'Backup file',
    message:
      'Uninstalling Ninekey deletes its backups but leaves the tags. A backup file lets you restore afterwards. It holds names and parts of phone numbers.',
    export: 'Export backup file',
    import: 'Import backup file',
    importedTitle: { one: '1 backup imported', other: '%{count} backups imported' },
    nothingImportedTitle: 'No new backups',
    importedMessage: 'No nickname changes until you restore it.',
    existing: 'Already backed up',
    unmatched: 'No single matching contact',
    failedTitle: 'This file can’t be imported',
    invalid: 'It is not a Ninekey backup file, or it is damaged. Nothing was changed.',
    tooLarge: 'A backup file is at most %{megabytes} MB. Nothing was changed.',
    newerVersion: 'It comes from a newer Ninekey. Update the app, then import it again.',
  },
};
