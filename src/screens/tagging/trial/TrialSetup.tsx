import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import type { NamedContact } from '../../../services/tagging/namedContact';
import { planBatchTags } from '../../../services/tagging/planTags';
import type { RuleSet } from '../../../services/tagging/ruleSet';
import { getTrialDigits, listTrialCandidates } from '../../../services/tagging/tagTrial';
import { useAppStore } from '../../../stores/StoresContext';
import { ContactRow } from '../../shared/ContactRow';
import { BackupAssurance } from '../shared/BackupAssurance';
import { getRuleSetName } from '../shared/tagLabels';
import { NicknameDiff } from '../shared/TagLine';
import { TrialContactPicker } from './TrialContactPicker';

interface TrialSetupProps {
  ruleSet: RuleSet;
  errorBanner: ReactNode;
  onWrite: (target: NamedContact) => void;
}

/** The first step: choose the contact and see what will be written. */
export function TrialSetup({ ruleSet, errorBanner, onWrite }: TrialSetupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAppStore('contacts', (state) => state.index.entries);
  const tagStates = useAppStore('tagging', (state) => state.tagStates);
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const candidates = useMemo(() => listTrialCandidates(entries, tagStates), [entries, tagStates]);
  const target = candidates.find(({ contact }) => contact.id === chosenId) ?? candidates[0];
  const header = <StackHeader title={t('tagging.trial.title')} />;

  if (!target) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="flask-outline"
          title={t('tagging.trial.emptyTitle')}
          message={t('tagging.trial.emptyMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  if (isChoosing) {
    return (
      <TrialContactPicker
        candidates={candidates}
        onChoose={setChosenId}
        onClose={() => setIsChoosing(false)}
      />
    );
  }

  const { contact, name } = target;
  const current = { nickname: contact.nickname, state: tagStates.get(contact.id) ?? null };
  const plan = planBatchTags(current, name, ruleSet.components);
  const footer = (
    <>
      {errorBanner ?? <BackupAssurance />}
      <Button
        label={t('tagging.trial.write')}
        isBusy={isBusy}
        onPress={() => {
          // The write reorders the candidates, so the default choice is fixed first.
          setChosenId(contact.id);
          onWrite(target);
        }}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <AppText color="secondaryText">{t('tagging.trial.intro')}</AppText>
        <Section title={t('tagging.trial.previewTitle', { mode: getRuleSetName(t, ruleSet) })}>
          <RowCard>
            <ContactRow contact={contact} subtitle="">
              <NicknameDiff
                before={contact.nickname}
                after={plan.action === 'write' ? plan.nickname : contact.nickname}
              />
            </ContactRow>
            <ListRow
              title={t('tagging.trial.chooseContact')}
              titleColor="accent"
              onPress={() => setIsChoosing(true)}
            />
          </RowCard>
        </Section>
        <Banner
          icon="lightbulb-outline"
          message={t('tagging.trial.baselineHint', { digits: getTrialDigits(target, ruleSet) })}
        />
      </ScrollContent>
    </Screen>
  );
}
