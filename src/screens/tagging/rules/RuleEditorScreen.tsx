import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import type { RuleSetFields } from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useRunAction } from '../../shared/useRunAction';
import { ComponentPicker } from './ComponentPicker';
import { RuleExample } from './RuleExample';

const MAX_NAME_LENGTH = 40;
const NEW_RULE_SET_FIELDS: RuleSetFields = { name: '', components: ['initials'] };

export function RuleEditorScreen({
  navigation,
  route,
}: StackScreenProps<'RuleEditor'>): ReactElement {
  const { ruleSetId, fields = NEW_RULE_SET_FIELDS } = route.params;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { userRuleSets, createRuleSet, updateRuleSet } = useAppStore('ruleSets', (state) => state);
  const { control, formState, handleSubmit } = useForm({ defaultValues: fields });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const { field: nameField } = useController({
    control,
    name: 'name',
    rules: { validate: validateName },
  });
  const { field: componentsField } = useController({
    control,
    name: 'components',
    rules: { validate: (value) => value.length > 0 || t('tagging.ruleEditor.componentRequired') },
  });
  const { ref: nameRef, value: name, onChange: changeName } = nameField;

  function validateName(value: string): string | true {
    const normalizedName = value.trim().toLowerCase();
    if (normalizedName === '') return t('tagging.ruleEditor.nameRequired');
    const isTaken = userRuleSets.some(
      (other) => other.id !== ruleSetId && other.name.toLowerCase() === normalizedName,
    );
    return !isTaken || t('tagging.ruleEditor.nameTaken');
  }

  function saveRuleSet(values: RuleSetFields): void {
    const savedFields = { ...values, name: values.name.trim() };
    if (ruleSetId === undefined) createRuleSet(savedFields);
    else updateRuleSet(ruleSetId, savedFields);
    allowLeaving();
    navigation.goBack();
  }

  const titleKey =
    ruleSetId === undefined ? 'tagging.rules.create' : 'tagging.ruleEditor.editTitle';
  const exampleNames = [t('tagging.rules.exampleName'), t('tagging.rules.secondExampleName')];
  return (
    <Screen
      header={<StackHeader title={t(titleKey)} />}
      footer={
        <Button label={t('common.save')} onPress={() => runAction(handleSubmit(saveRuleSet))} />
      }
    >
      <ScrollContent>
        <Card>
          <TextField
            ref={nameRef}
            label={t('tagging.ruleEditor.name')}
            value={name}
            error={formState.errors.name?.message}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onChangeText={changeName}
          />
        </Card>
        <Section title={t('tagging.ruleEditor.example')}>
          <RowCard>
            {exampleNames.map((fullName) => (
              <ListRow key={fullName} title={fullName}>
                <RuleExample fullName={fullName} components={componentsField.value} />
              </ListRow>
            ))}
          </RowCard>
        </Section>
        <ComponentPicker
          components={componentsField.value}
          error={formState.errors.components?.message}
          onChange={componentsField.onChange}
        />
      </ScrollContent>
    </Screen>
  );
}
