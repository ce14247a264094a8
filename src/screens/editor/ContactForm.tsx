import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { LIST_FIELDS } from '../../services/contacts/contactFields';
import { PartialSaveError } from '../../services/contacts/saveContact';
import { hasErrorCode } from '../../services/platform/addressBook';
import { useServices } from '../../stores/StoresContext';
import { getErrorMessageKey } from '../shared/useRunAction';
import { BirthdayCard } from './BirthdayCard';
import { getInitialNameFields, getRowInputNames, NAME_FIELDS, type InputName } from './fieldOrder';
import { FormField } from './FormField';
import { NameCard } from './NameCard';
import { PhotoField } from './PhotoField';
import { RowListCard } from './RowListCard';
import { useContactForm, type ContactFormOptions } from './useContactForm';
import { InputOrderContext } from './useFocusNextInput';

export function ContactForm(options: ContactFormOptions): ReactElement {
  const { t, language } = useTranslation();
  const { supportsNotes } = useServices().addressBook;
  const { form, photoUri, setPhoto, saveError, saveContact, saveAsNewContact } =
    useContactForm(options);
  const [revealedFields, setRevealedFields] = useState(() =>
    getInitialNameFields(form.getValues()),
  );
  const nameFields = NAME_FIELDS[language].filter((field) => revealedFields.includes(field));

  function getInputNames(): InputName[] {
    const names = [...nameFields, ...getRowInputNames(form.getValues(), language)];
    return supportsNotes ? [...names, 'note'] : names;
  }

  // Save is in the header, where the keyboard cannot cover it.
  const saveButton = (
    <Button
      isCompact
      label={t('common.save')}
      isBusy={form.formState.isSubmitting}
      onPress={saveContact}
      style={styles.saveButton}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t(options.original ? 'editor.editTitle' : 'editor.newTitle')}
          actions={saveButton}
        />
      }
    >
      {saveError !== null && (
        <View role="alert" style={styles.banner}>
          <Banner
            icon="alert-circle-outline"
            tone="destructive"
            message={t(
              saveError instanceof PartialSaveError
                ? 'editor.partlySaved'
                : getErrorMessageKey(saveError),
            )}
            action={
              hasErrorCode(saveError, 'notFound')
                ? { label: t('editor.saveAsNew'), onPress: saveAsNewContact }
                : undefined
            }
          />
        </View>
      )}
      <FormProvider {...form}>
        <InputOrderContext value={getInputNames}>
          <ScrollContent>
            <PhotoField photoUri={photoUri} onChange={setPhoto} />
            <NameCard
              fields={nameFields}
              onRevealFields={(fields) => setRevealedFields([...revealedFields, ...fields])}
            />
            {LIST_FIELDS.map((list) => (
              <RowListCard key={list} list={list} />
            ))}
            <BirthdayCard />
            {supportsNotes && (
              <Card>
                <FormField
                  name="note"
                  label={t('fields.note')}
                  multiline
                  autoCapitalize="sentences"
                  autoCorrect
                />
              </Card>
            )}
          </ScrollContent>
        </InputOrderContext>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: 10 },
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
