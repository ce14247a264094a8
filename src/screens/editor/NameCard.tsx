import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import { suggestSpelling } from '../../services/contacts/suggestSpelling';
import { EditorActionRow } from './EditorActionRow';
import { NAME_FIELDS, NON_NAME_FIELDS, type NameField } from './fieldOrder';
import { FormField } from './FormField';

const SPELLING_FIELDS = ['phoneticFamily', 'phoneticGiven'] as const;

interface NameCardProps {
  /** The visible fields, in order. */
  fields: readonly NameField[];
  onRevealFields: (fields: readonly NameField[]) => void;
}

export function NameCard({ fields, onRevealFields }: NameCardProps): ReactElement {
  const { t, language } = useTranslation();
  const allFields = NAME_FIELDS[language];
  const lastNameField = fields.filter((field) => !NON_NAME_FIELDS.includes(field)).at(-1);

  return (
    <RowCard>
      <View style={styles.fields}>
        {fields.map((field) => (
          <View key={field} style={styles.field}>
            <FormField name={field} label={t(`fields.${field}`)} />
            {field === lastNameField && (
              <SpellingSuggestion onAccept={() => onRevealFields(SPELLING_FIELDS)} />
            )}
          </View>
        ))}
      </View>
      {fields.length < allFields.length && (
        <EditorActionRow
          icon="chevron-down"
          title={t('editor.moreFields')}
          onPress={() => onRevealFields(allFields)}
        />
      )}
    </RowCard>
  );
}

/** Offers the generated pinyin of a Chinese name as a starting point for a correction. */
function SpellingSuggestion({ onAccept }: { onAccept: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactFormValues>();
  const [givenName, middleName, familyName, ...spellings] = useWatch({
    control,
    name: ['givenName', 'middleName', 'familyName', ...SPELLING_FIELDS],
  });

  if (spellings.some(Boolean)) {
    return (
      <AppText variant="secondary" color="secondaryText">
        {t('editor.spellingHint')}
      </AppText>
    );
  }

  const suggestion = suggestSpelling({ givenName, middleName, familyName });
  if (!suggestion) return null;
  const spelling = `${suggestion.phoneticFamily} ${suggestion.phoneticGiven}`.trim();
  return (
    <Button
      variant="tonal"
      isCompact
      icon="auto-fix"
      label={t('editor.useSpelling', { spelling })}
      onPress={() => {
        for (const field of SPELLING_FIELDS)
          setValue(field, suggestion[field], { shouldDirty: true });
        onAccept();
      }}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, padding: SCREEN_MARGIN },
  field: { gap: 8 },
});
