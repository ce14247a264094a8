import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import { BirthdayPicker } from './BirthdayPicker';
import { EditorActionRow } from './EditorActionRow';
import { getFormErrorKey } from './getFormErrorKey';

export function BirthdayCard(): ReactElement {
  const { t, formatBirthday } = useTranslation();
  const {
    field: { value: birthday, onChange },
    fieldState: { error },
  } = useController<ContactFormValues, 'birthday'>({ name: 'birthday' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <>
      <RowCard>
        {birthday ? (
          <ListRow
            title={formatBirthday(birthday)}
            subtitle={t('fields.birthday')}
            onPress={openPicker}
            action={
              <IconButton
                icon="minus-circle-outline"
                color="destructive"
                label={t('editor.removeBirthday')}
                onPress={() => onChange(null)}
              />
            }
          >
            {error && (
              <AppText role="alert" variant="secondary" color="destructive">
                {t(getFormErrorKey(error.message))}
              </AppText>
            )}
          </ListRow>
        ) : (
          <EditorActionRow
            icon="cake-variant-outline"
            title={t('editor.addBirthday')}
            onPress={openPicker}
          />
        )}
      </RowCard>
      {isPickerOpen && (
        <Sheet title={t('fields.birthday')} onClose={closePicker}>
          <BirthdayPicker initialBirthday={birthday} onChange={onChange} onClose={closePicker} />
        </Sheet>
      )}
    </>
  );
}
