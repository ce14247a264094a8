import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import { moveItem } from '../../../services/tagging/moveItem';
import { RULE_COMPONENTS, type RuleComponent } from '../../../services/tagging/ruleSet';
import { RuleExample } from './RuleExample';

interface ComponentPickerProps {
  components: readonly RuleComponent[];
  error?: string;
  onChange: (components: RuleComponent[]) => void;
}

/** The ordered components of a rule set, above those that can be added. */
export function ComponentPicker({
  components,
  error,
  onChange,
}: ComponentPickerProps): ReactElement {
  const { t } = useTranslation();
  const availableComponents = RULE_COMPONENTS.filter((value) => !components.includes(value));

  function renderIncludedRow(component: RuleComponent, index: number): ReactElement {
    const name = t(`tagging.components.${component}`);
    return (
      <ListRow
        key={component}
        title={name}
        action={
          <>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={t('tagging.ruleEditor.moveUp', { name })}
                onPress={() => onChange(moveItem(components, index, index - 1))}
              />
            )}
            <IconButton
              icon="minus-circle-outline"
              color="destructive"
              label={t('tagging.ruleEditor.remove', { name })}
              onPress={() => onChange(components.filter((value) => value !== component))}
            />
          </>
        }
      />
    );
  }

  function renderAvailableRow(component: RuleComponent): ReactElement {
    const name = t(`tagging.components.${component}`);
    return (
      <ListRow
        key={component}
        title={name}
        subtitle={component === 'custom' && t('tagging.ruleEditor.customDetail')}
        aria-label={t('tagging.ruleEditor.add', { name })}
        trailing={<Icon name="plus-circle-outline" color="accent" />}
        onPress={() => onChange([...components, component])}
      >
        {component !== 'custom' && <RuleExample components={[component]} />}
      </ListRow>
    );
  }

  return (
    <>
      {error ? <Banner tone="destructive" icon="alert-circle-outline" message={error} /> : null}
      {components.length > 0 && (
        <Section
          title={t('tagging.ruleEditor.included')}
          footnote={t('tagging.ruleEditor.includedFootnote')}
        >
          <RowCard>{components.map(renderIncludedRow)}</RowCard>
        </Section>
      )}
      {availableComponents.length > 0 && (
        <Section title={t('tagging.ruleEditor.available')}>
          <RowCard>{availableComponents.map(renderAvailableRow)}</RowCard>
        </Section>
      )}
    </>
  );
}
