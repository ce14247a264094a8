import { useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { createContact, type Contact } from '../../services/contacts/contact';
import {
  createInitialValues,
  toEditedContact,
  type ContactFormValues,
} from '../../services/contacts/contactForm';
import type { ContactSaver } from '../../services/contacts/contactSaver';
import type { PickedAvatar } from '../../services/platform/images';
import { useAppStore } from '../../stores/StoresContext';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { getFormErrorKey } from './getFormErrorKey';
import { resolveContactForm } from './resolveContactForm';

export interface ContactFormOptions {
  /** Null for a new contact. */
  original: Contact | null;
  /** Added as a phone row. */
  phoneNumber?: string;
  onSaved: (contactId: string) => void;
}

interface ContactFormController {
  form: UseFormReturn<ContactFormValues>;
  photoUri: string | null;
  /** Null removes the photo. */
  setPhoto: (photo: PickedAvatar | null) => void;
  /** Why the last save failed, or null. */
  saveError: unknown;
  saveContact: () => void;
  saveAsNewContact: () => void;
}

export function useContactForm({
  original,
  phoneNumber,
  onSaved,
}: ContactFormOptions): ContactFormController {
  const { t } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const createSaver = useAppStore('contactRecords', (state) => state.createSaver);
  const [defaultValues] = useState(() => createInitialValues(original, phoneNumber, defaultRegion));
  const form = useForm({ defaultValues, resolver: resolveContactForm });
  const [saver, setSaver] = useState(() => createSaver(original));
  // Undefined until the user changes the photo.
  const [photo, setPhoto] = useState<PickedAvatar | null>();
  const [saveError, setSaveError] = useState<unknown>(null);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photo !== undefined);

  async function saveValues(values: ContactFormValues, saveEdit: ContactSaver): Promise<void> {
    setSaveError(null);
    try {
      const contact = toEditedContact(original ?? createContact({}), values);
      const contactId = await saveEdit({ contact, photo: photo && photo.bytes });
      showToast(t('editor.saved'));
      allowLeaving();
      onSaved(contactId);
    } catch (error) {
      setSaveError(error);
    }
  }

  /** The form focuses an invalid input, which scrolls it into view. The birthday has no input. */
  function reportBirthdayError({ birthday }: FieldErrors<ContactFormValues>): void {
    if (birthday) showToast(t(getFormErrorKey(birthday.message)));
  }

  function submitForm(saveEdit: ContactSaver): void {
    // An invalid input that already has the focus would not be scrolled into view.
    Keyboard.dismiss();
    void form.handleSubmit((values) => saveValues(values, saveEdit), reportBirthdayError)();
  }

  function saveAsNewContact(): void {
    const newContactSaver = createSaver(null);
    setSaver(() => newContactSaver);
    submitForm(newContactSaver);
  }

  return {
    form,
    photoUri: (photo === undefined ? original?.imageUri : photo?.uri) ?? null,
    setPhoto,
    saveError,
    saveContact: () => submitForm(saver),
    saveAsNewContact,
  };
}
