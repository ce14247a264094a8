import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { DraftFields } from '../../services/cardScan/draftFields';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { createContact } from '../../services/contacts/contact';
import { toContactFormValues, type ContactFormValues } from '../../services/contacts/contactForm';
import { useAppStore } from '../../stores/StoresContext';
import { resolveContactForm } from '../editor/resolveContactForm';
import { useRunAction } from '../shared/useRunAction';

// The draft uses the contact editor's form values, so that it can use that editor's fields and
// rules. `givenName` holds the whole name, which is split when the contact is saved.

function toFormValues({ name, ...otherFields }: DraftFields): ContactFormValues {
  return toContactFormValues(createContact({ givenName: name, ...otherFields }));
}

export function fromFormValues({
  givenName,
  company,
  phones,
  emails,
}: ContactFormValues): DraftFields {
  return { name: givenName, company, phones, emails };
}

/** A form that stores every change in the draft, so leaving the screen loses nothing. */
export function useDraftForm({ id, fields }: ScanDraft): UseFormReturn<ContactFormValues> {
  const runAction = useRunAction();
  const editDraft = useAppStore('cardScan', (state) => state.editDraft);
  const form = useForm({ defaultValues: toFormValues(fields), resolver: resolveContactForm });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => runAction(() => editDraft(id, fromFormValues(values))),
      }),
    [editDraft, form, id, runAction],
  );

  return form;
}
