import type { NamedContact } from './namedContact';
import { hasRestoreConflict } from './planRestore';
import type { NicknameBackup, TagState } from './tagState';

export interface BackupListItem extends NamedContact {
  originalNickname: string | null;
  hasConflict: boolean;
}

/** The visible contacts that have a backup: conflicts first, then in the order of `contacts`. */
export function listBackups(
  contacts: readonly NamedContact[],
  backups: ReadonlyMap<string, NicknameBackup>,
  states: ReadonlyMap<string, TagState>,
): BackupListItem[] {
  const items = contacts.flatMap(({ contact, name }) => {
    const backup = backups.get(contact.id);
    if (!backup) return [];
    const { originalNickname } = backup;
    const current = { nickname: contact.nickname, state: states.get(contact.id) ?? null };
    return {
      contact,
      name,
      originalNickname,
      hasConflict: hasRestoreConflict(current, originalNickname),
    };
  });
  return [
    ...items.filter((item) => item.hasConflict),
    ...items.filter((item) => !item.hasConflict),
  ];
}
