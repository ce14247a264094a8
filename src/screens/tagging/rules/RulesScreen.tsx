import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  BUILT_IN_RULE_SETS,
  type RuleSet,
  type UserRuleSet,
} from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';
import { MessageCard } from '../shared/MessageCard';
import { getRuleSetName } from '../shared/tagLabels';
import { useSelectedRuleSet } from '../shared/useSelectedRuleSet';
import { RuleExample } from './RuleExample';

export function RulesScreen({ navigation }: StackScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { ruleSet: selectedRuleSet, selectRuleSet } = useSelectedRuleSet();
  const { userRuleSets, moveRuleSet, deleteRuleSet } = useAppStore('ruleSets', (state) => state);
  const [openRuleSet, setOpenRuleSet] = useState<RuleSet | null>(null);

  function openBatchWrite(ruleSet: RuleSet): void {
    selectRuleSet(ruleSet.id);
    navigation.navigate('BatchWrite');
  }

  function copyRuleSet(ruleSet: RuleSet): void {
    const name = t('tagging.rules.copyName', { name: getRuleSetName(t, ruleSet) });
    navigation.navigate('RuleEditor', { fields: { name, components: ruleSet.components } });
  }

  async function confirmAndDelete({ id, name }: UserRuleSet): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tagging.rules.deleteTitle', { name }),
      message: t('tagging.rules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteRuleSet(id);
  }

  function listActions(ruleSet: RuleSet): SheetAction[] {
    const commonActions: SheetAction[] = [
      {
        icon: 'tag-multiple-outline',
        label: t('tagging.rules.use'),
        onPress: () => openBatchWrite(ruleSet),
      },
      { icon: 'content-copy', label: t('tagging.rules.copy'), onPress: () => copyRuleSet(ruleSet) },
    ];
    if (ruleSet.builtIn) return commonActions;

    const { id, name, components } = ruleSet;
    const index = userRuleSets.indexOf(ruleSet);
    const moves = [
      { icon: 'arrow-up', label: t('tagging.rules.moveUp'), toIndex: index - 1 },
      { icon: 'arrow-down', label: t('tagging.rules.moveDown'), toIndex: index + 1 },
    ] as const;
    return [
      {
        icon: 'pencil-outline',
        label: t('tagging.rules.edit'),
        onPress: () =>
          navigation.navigate('RuleEditor', { ruleSetId: id, fields: { name, components } }),
      },
      ...commonActions,
      ...moves
        .filter(({ toIndex }) => toIndex >= 0 && toIndex < userRuleSets.length)
        .map(({ toIndex, ...action }) => ({
          ...action,
          onPress: () => runAction(() => moveRuleSet(index, toIndex)),
        })),
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => runAction(() => confirmAndDelete(ruleSet)),
      },
    ];
  }

  function renderRow(ruleSet: RuleSet): ReactElement {
    return (
      <ListRow
        key={ruleSet.id}
        title={getRuleSetName(t, ruleSet)}
        trailing={
          <>
            {ruleSet.id === selectedRuleSet?.id && (
              <Badge tone="neutral" label={t('tagging.rules.selected')} />
            )}
            <Icon name="dots-horizontal" />
          </>
        }
        onPress={() => setOpenRuleSet(ruleSet)}
      >
        <RuleExample components={ruleSet.components} />
      </ListRow>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('manage.rules')} />}
      footer={
        <Button
          icon="plus"
          label={t('tagging.rules.create')}
          onPress={() => navigation.navigate('RuleEditor', {})}
        />
      }
    >
      <ScrollContent>
        <Section
          title={t('tagging.rules.builtIn')}
          footnote={t('tagging.rules.exampleFootnote', { name: t('tagging.rules.exampleName') })}
        >
          <RowCard>{Object.values(BUILT_IN_RULE_SETS).map(renderRow)}</RowCard>
        </Section>
        <Section title={t('tagging.rules.yours')}>
          {userRuleSets.length > 0 ? (
            <RowCard>{userRuleSets.map(renderRow)}</RowCard>
          ) : (
            <MessageCard
              icon="tune-variant"
              title={t('tagging.rules.emptyTitle')}
              message={t('tagging.rules.emptyMessage')}
            />
          )}
        </Section>
      </ScrollContent>
      {openRuleSet && (
        <ActionSheet
          title={getRuleSetName(t, openRuleSet)}
          actions={listActions(openRuleSet)}
          onClose={() => setOpenRuleSet(null)}
        />
      )}
    </Screen>
  );
}
