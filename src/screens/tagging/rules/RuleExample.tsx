import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useTranslation } from '../../../components/TranslationContext';
import { createContact } from '../../../services/contacts/contact';
import { generateTags } from '../../../services/tagging/generateTags';
import type { RuleComponent } from '../../../services/tagging/ruleSet';
import { TagLine } from '../shared/TagLine';

interface RuleExampleProps {
  components: readonly RuleComponent[];
  /** A Chinese name, or a given name and a family name with a space between them. */
  fullName?: string;
}

/** The tags that `components` generate for an example name. */
export function RuleExample({ components, fullName }: RuleExampleProps): ReactElement {
  const { t } = useTranslation();
  const [givenName, familyName] = (fullName ?? t('tagging.rules.exampleName')).split(' ');
  const customTags = [t('tagging.rules.exampleCustomTag')];
  const tags = generateTags(createContact({ givenName, familyName }), components, customTags);
  return (
    <TagLine>
      {tags.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
      {tags.length === 0 && (
        <AppText variant="secondary" color="secondaryText">
          {t('tagging.ruleEditor.noTags')}
        </AppText>
      )}
    </TagLine>
  );
}
