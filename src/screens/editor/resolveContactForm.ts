import { set, type FieldErrors, type Resolver } from 'react-hook-form';

import { contactFormSchema, type ContactFormValues } from '../../services/contacts/contactForm';

export const resolveContactForm: Resolver<ContactFormValues> = (values) => {
  const result = contactFormSchema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors: FieldErrors<ContactFormValues> = {};
  for (const { path, code, message } of result.error.issues) {
    // The birthday is one control, so it shows the errors of its year, month and day.
    set(errors, path[0] === 'birthday' ? 'birthday' : path.join('.'), { type: code, message });
  }
  return { values: {}, errors };
};
