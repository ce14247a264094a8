import type { ReactElement } from 'react';

import { RowCard } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import { toKeypadDigits } from '../../../services/names/keypad';
import { splitWords } from '../../../services/tagging/nicknameText';
import type { TagSuggestion } from '../../../services/tagging/tagSuggestions';

interface SuggestionListProps {
  suggestions: readonly TagSuggestion[];
  userNickname: string | null;
  selectedTags: readonly string[];
  /** Receives the tags in the order of `suggestions`. */
  onChange: (selectedTags: string[]) => void;
}

export function SuggestionList({
  suggestions,
  userNickname,
  selectedTags,
  onChange,
}: SuggestionListProps): ReactElement | null {
  const { t } = useTranslation();
  const userWords = splitWords(userNickname?.toLowerCase() ?? null);
  if (suggestions.length === 0) return null;

  function toggleTag(toggledTag: string): void {
    const tags = suggestions.map((suggestion) => suggestion.tag);
    onChange(tags.filter((tag) => selectedTags.includes(tag) !== (tag === toggledTag)));
  }

  function renderRow({ tag, component }: TagSuggestion): ReactElement {
    if (userWords.includes(tag.toLowerCase())) {
      const subtitle = t('tagging.single.alreadyPresent');
      return <ListRow key={tag} title={tag} subtitle={subtitle} trailing={<Icon name="check" />} />;
    }
    return (
      <ChoiceRow
        key={tag}
        title={tag}
        subtitle={t('tagging.single.suggestionDetail', {
          component: t(`tagging.components.${component}`),
          digits: toKeypadDigits(tag),
        })}
        isChecked={selectedTags.includes(tag)}
        onPress={() => toggleTag(tag)}
      />
    );
  }

  return (
    <Section title={t('tagging.single.suggestions')}>
      <RowCard>{suggestions.map(renderRow)}</RowCard>
    </Section>
  );
}
