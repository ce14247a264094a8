import type { ReactElement } from 'react';

import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useTranslation } from '../../components/TranslationContext';
import { findGroupByName, type Group } from '../../services/contacts/group';
import { useAppStore } from '../../stores/StoresContext';

interface GroupNameSheetProps {
  /** The group to rename. Omit it to name a new group. */
  group?: Group;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function GroupNameSheet({ group, onSubmit, onClose }: GroupNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const groups = useAppStore('groups', (state) => state.groups);

  function submitName(name: string): string | void {
    if (name === '') return t('groups.nameRequired');
    const namesake = findGroupByName(groups, name);
    if (namesake && namesake.id !== group?.id) return t('groups.nameTaken');
    onSubmit(name);
  }

  return (
    <TextPromptSheet
      title={t(group ? 'groups.renameGroup' : 'groups.newGroup')}
      label={t('groups.nameLabel')}
      initialValue={group?.name}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
