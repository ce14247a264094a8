import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useTranslation } from '../../../components/TranslationContext';
import type { NamedContact } from '../../../services/tagging/namedContact';
import {
  filterPresentTags,
  MAX_NICKNAME_LENGTH,
  parseCustomTags,
} from '../../../services/tagging/nicknameText';
import type { TagSelection } from '../../../services/tagging/operation';
import { planSelectedTags } from '../../../services/tagging/planTags';
import { EMPTY_TAG_STATE } from '../../../services/tagging/tagState';
import { listTagSuggestions } from '../../../services/tagging/tagSuggestions';
import { getUserNickname } from '../../../services/tagging/userNickname';
import { useAppStore } from '../../../stores/StoresContext';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useNicknameNotice } from '../shared/useNicknameNotice';
import { NicknamePreviewCard } from './NicknamePreviewCard';
import { SuggestionList } from './SuggestionList';

interface TagFormValues {
  generatedTags: string[];
  customText: string;
  /** Null until the user sets the switch. */
  skipChoice: boolean | null;
}

interface TagSettingsFormProps {
  target: NamedContact;
  onSaved: () => void;
}

export function TagSettingsForm({ target, onSaved }: TagSettingsFormProps): ReactElement {
  const { contact, name } = target;
  const { t } = useTranslation();
  const { noticeSheet, runAfterNotice } = useNicknameNotice();
  const writeOneContact = useAppStore('operations', (store) => store.writeOneContact);
  const isBusy = useAppStore('jobs', (store) => store.isBusy);
  const state = useAppStore(
    'tagging',
    (store) => store.tagStates.get(contact.id) ?? EMPTY_TAG_STATE,
  );
  const [saveError, setSaveError] = useState<string | null>(null);

  const suggestions = listTagSuggestions(name);
  const presentTags = filterPresentTags(contact.nickname, state.appliedTags);
  const { control, formState } = useForm<TagFormValues>({
    defaultValues: {
      generatedTags: suggestions.map(({ tag }) => tag).filter((tag) => presentTags.includes(tag)),
      customText: state.customTags.join(' '),
      skipChoice: null,
    },
  });
  const { field: generatedTags } = useController({ control, name: 'generatedTags' });
  const { field: customText } = useController({ control, name: 'customText' });
  const { field: skipChoice } = useController({ control, name: 'skipChoice' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  // Editing the tags turns skipping on, because the next batch would undo the edit.
  const isSkipped = skipChoice.value ?? (state.status === 'custom' || formState.isDirty);
  const selection: TagSelection = {
    generatedTags: generatedTags.value,
    customTags: parseCustomTags(customText.value),
    isSkippedByBatches: isSkipped,
  };
  const plan = planSelectedTags({ nickname: contact.nickname, state }, name, selection);
  const error = plan.isTruncated
    ? t('tagging.single.tooLong', { max: MAX_NICKNAME_LENGTH })
    : saveError;

  async function saveTags(): Promise<void> {
    const { reason } = await writeOneContact({ kind: 'single', selection }, target);
    if (reason) return setSaveError(t(`tagging.reasons.${reason}`));
    showToast(t('tagging.single.saved'));
    allowLeaving();
    onSaved();
  }

  const footer = (
    <>
      {error ? <Banner tone="destructive" icon="alert-circle-outline" message={error} /> : null}
      <Button
        label={t('common.save')}
        isBusy={isBusy}
        isDisabled={plan.isTruncated}
        onPress={() => runAfterNotice(saveTags)}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('tagging.single.title')} />} footer={footer}>
      <ScrollContent>
        <NicknamePreviewCard
          contact={contact}
          nickname={plan.nickname}
          tags={[...selection.generatedTags, ...selection.customTags]}
        />
        <Section footnote={t('tagging.single.customHint')}>
          <Card>
            <TextField
              label={t('tagging.single.customTags')}
              placeholder={t('tagging.single.customPlaceholder')}
              value={customText.value}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={customText.onChange}
            />
          </Card>
        </Section>
        <SuggestionList
          suggestions={suggestions}
          userNickname={getUserNickname(contact.nickname, state.appliedTags)}
          selectedTags={generatedTags.value}
          onChange={generatedTags.onChange}
        />
        <RowCard>
          <SwitchRow
            title={t('tagging.single.skipInBatches')}
            subtitle={t('tagging.single.skipInBatchesDetail')}
            isOn={isSkipped}
            onChange={skipChoice.onChange}
          />
        </RowCard>
      </ScrollContent>
      {noticeSheet}
    </Screen>
  );
}
