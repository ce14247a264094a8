import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../components/TranslationContext';
import type { Group } from '../../services/contacts/group';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { GroupNameSheet } from './GroupNameSheet';

interface GroupMembershipSheetProps {
  contactIds: readonly string[];
  onClose: () => void;
}

/** Checking a group adds all of `contactIds` to it, and unchecking removes them. */
export function GroupMembershipSheet({
  contactIds,
  onClose,
}: GroupMembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { groups, createGroup, addMembers, removeMembers } = useAppStore(
    'groups',
    (state) => state,
  );
  const [isNaming, setIsNaming] = useState(false);
  const selectedIds = new Set(contactIds);
  const count = contactIds.length;

  function renderGroup({ id, name, memberIds }: Group): ReactElement {
    const memberCount = memberIds.filter((memberId) => selectedIds.has(memberId)).length;
    const isChecked = memberCount === count;
    return (
      <ChoiceRow
        key={id}
        title={name}
        subtitle={
          memberCount > 0 && !isChecked && t('groups.partialMembership', { memberCount, count })
        }
        leading={<IconTile icon="account-group-outline" />}
        isChecked={isChecked}
        onPress={() => runAction(() => (isChecked ? removeMembers : addMembers)(id, contactIds))}
      />
    );
  }

  if (isNaming) {
    return (
      <GroupNameSheet
        onSubmit={(name) => addMembers(createGroup(name), contactIds)}
        onClose={() => setIsNaming(false)}
      />
    );
  }

  return (
    <Sheet
      title={
        count === 1 ? t('groups.singleMembershipTitle') : t('groups.membershipTitle', { count })
      }
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {groups.map(renderGroup)}
      <ListRow
        title={t('groups.newGroup')}
        titleColor="accent"
        leading={<IconTile icon="plus" />}
        onPress={() => setIsNaming(true)}
      />
    </Sheet>
  );
}
