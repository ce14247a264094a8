import { CONTACT_FORM_ERRORS } from '../../services/contacts/contactForm';
import type { TranslationKey } from '../../services/i18n/en';

/** `message` is the message of a schema issue. Only a date's range checks have no message of ours. */
export function getFormErrorKey(message: string | undefined): TranslationKey {
  const error = CONTACT_FORM_ERRORS.find((candidate) => candidate === message);
  return `editor.errors.${error ?? 'invalidDate'}`;
}
