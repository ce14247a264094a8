import { useState, type ReactElement, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { showToast } from '../../../components/Toast';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import { BUILT_IN_RULE_SETS } from '../../../services/tagging/ruleSet';
import { listTrialRuleSets } from '../../../services/tagging/tagTrial';
import { useAppStore } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';
import { getRuleSetName } from '../shared/tagLabels';
import { useNicknameNotice } from '../shared/useNicknameNotice';
import { useSelectedRuleSet } from '../shared/useSelectedRuleSet';
import { TrialQuestion } from './TrialQuestion';
import { TrialSetup } from './TrialSetup';
import { useTagTrial } from './useTagTrial';

export function TagTrialScreen({ navigation }: StackScreenProps<'TagTrial'>): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const { ruleSet: selectedRuleSet, selectRuleSet } = useSelectedRuleSet();
  const { noticeSheet, runAfterNotice } = useNicknameNotice();
  const { attempt, failureReason, writeAttempt, answerAttempt, undoAttempt } = useTagTrial();
  const [firstRuleSet] = useState(selectedRuleSet ?? BUILT_IN_RULE_SETS.letters);
  const errorBanner = failureReason && (
    <Banner
      tone="destructive"
      icon="alert-circle-outline"
      message={t(`tagging.reasons.${failureReason}`)}
    />
  );

  if (!attempt) {
    return (
      <>
        <TrialSetup
          ruleSet={firstRuleSet}
          errorBanner={errorBanner}
          onWrite={(target) => runAfterNotice(() => writeAttempt(target, firstRuleSet))}
        />
        {noticeSheet}
      </>
    );
  }

  const { target, ruleSet, answer } = attempt;
  const ruleSets = listTrialRuleSets(firstRuleSet);
  const nextRuleSet = ruleSets[ruleSets.indexOf(ruleSet) + 1];
  const name = target.name.displayName;

  async function undoAndLeave(): Promise<void> {
    if (!(await undoAttempt())) return;
    showToast(t('tagging.trial.undone'));
    navigation.goBack();
  }

  function selectAndLeave(): void {
    selectRuleSet(ruleSet.id);
    navigation.goBack();
  }

  function renderUndoButton(variant: 'primary' | 'text'): ReactElement {
    return (
      <Button
        variant={variant}
        label={t('tagging.trial.undo')}
        isDisabled={isBusy}
        onPress={() => runAction(undoAndLeave)}
      />
    );
  }

  function renderStep(
    content: ReactNode,
    mainButton: ReactNode,
    secondButton?: ReactNode,
  ): ReactElement {
    const footer = (
      <>
        {errorBanner}
        {mainButton}
        {secondButton}
      </>
    );
    return (
      <Screen header={<StackHeader title={t('tagging.trial.title')} />} footer={footer}>
        {content}
      </Screen>
    );
  }

  if (answer === null) {
    return renderStep(
      <TrialQuestion attempt={attempt} />,
      <Button label={t('tagging.trial.found')} onPress={() => answerAttempt('found')} />,
      <Button
        variant="tonal"
        label={t('tagging.trial.notFound')}
        onPress={() => answerAttempt('notFound')}
      />,
    );
  }

  if (answer === 'found') {
    const mode = getRuleSetName(t, ruleSet);
    return renderStep(
      <EmptyState
        icon="check"
        title={t('tagging.trial.foundTitle')}
        message={t('tagging.trial.foundMessage', { mode, name })}
      />,
      <Button label={t('tagging.trial.useMode', { mode })} onPress={selectAndLeave} />,
      renderUndoButton('text'),
    );
  }

  if (nextRuleSet) {
    const mode = getRuleSetName(t, nextRuleSet);
    return renderStep(
      <EmptyState
        icon="swap-horizontal"
        title={t('tagging.trial.nextTitle')}
        message={t('tagging.trial.nextMessage', { mode })}
      />,
      <Button
        label={t('tagging.trial.tryMode', { mode })}
        isBusy={isBusy}
        onPress={() => runAction(() => writeAttempt(target, nextRuleSet))}
      />,
      renderUndoButton('text'),
    );
  }

  return renderStep(
    <EmptyState
      icon="magnify-close"
      tone="warning"
      title={t('tagging.trial.exhaustedTitle')}
      message={t('tagging.trial.exhaustedMessage', { name })}
    />,
    renderUndoButton('primary'),
  );
}
