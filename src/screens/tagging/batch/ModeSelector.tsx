import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { NavigationRow } from '../../../components/NavigationRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTranslation } from '../../../components/TranslationContext';
import { BUILT_IN_MODES } from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';
import { useSelectedRuleSet } from '../shared/useSelectedRuleSet';

const MODES = [...BUILT_IN_MODES, 'custom'] as const;

export function ModeSelector(): ReactElement {
  const { t } = useTranslation();
  const { ruleSet, selectRuleSet } = useSelectedRuleSet();
  const userRuleSets = useAppStore('ruleSets', (state) => state.userRuleSets);
  const [isChoosing, setIsChoosing] = useState(false);
  const mode = ruleSet?.builtIn ? ruleSet.id : 'custom';
  const userRuleSet = ruleSet?.builtIn ? null : ruleSet;

  return (
    <>
      <SegmentedControl
        label={t('tagging.batch.mode')}
        options={MODES.map((value) => ({ value, label: t(`tagging.modes.${value}`) }))}
        value={mode}
        onChange={selectRuleSet}
      />
      <AppText color="secondaryText">{t(`tagging.modeDescriptions.${mode}`)}</AppText>
      {userRuleSet && (
        <RowCard>
          <NavigationRow
            icon="tune-variant"
            title={userRuleSet.name}
            subtitle={userRuleSet.components
              .map((component) => t(`tagging.components.${component}`))
              .join(' · ')}
            onPress={() => setIsChoosing(true)}
          />
        </RowCard>
      )}
      {userRuleSet && isChoosing && (
        <OptionSheet
          title={t('tagging.batch.ruleSet')}
          options={userRuleSets.map(({ id, name }) => ({ value: id, label: name }))}
          value={userRuleSet.id}
          onChange={selectRuleSet}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
