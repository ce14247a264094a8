import { createContact, type Contact } from '../../src/services/contacts/contact';
import type { PreviewPage } from './PreviewPage';

type MethodName = 'listContacts' | 'readContact' | 'readPhoto' | 'addContact' | 'deleteContact';

/** Adds contacts from outside the app. They get the ids `contact-1`, `contact-2` and so on. */
export function addContacts(app: PreviewPage, contacts: Partial<Contact>[]): Promise<void> {
  return app.page.evaluate(async (newContacts) => {
    for (const contact of newContacts) await window.preview.addressBook.addContact(contact);
  }, contacts.map(createContact));
}

export function deleteOutsideApp(app: PreviewPage, contactId: string): Promise<void> {
  return app.page.evaluate((id) => window.preview.addressBook.deleteContact(id), contactId);
}

/** Delays each call of a method, so that a job lasts long enough to see and to cancel. */
export function delayAddressBook(
  app: PreviewPage,
  methodName: MethodName,
  delayMs = 50,
): Promise<void> {
  return app.page.evaluate(
    ([name, timeoutMs]) => {
      const { addressBook } = window.preview;
      const method = addressBook[name].bind(addressBook) as (argument: unknown) => Promise<never>;
      addressBook[name] = async (argument?: unknown) => {
        await new Promise((resolve) => setTimeout(resolve, timeoutMs));
        return method(argument);
      };
    },
    [methodName, delayMs] as const,
  );
}

/** Makes each call of a method reject. */
export function failAddressBook(app: PreviewPage, methodName: MethodName): Promise<void> {
  return app.page.evaluate((name) => {
    window.preview.addressBook[name] = (): Promise<never> =>
      Promise.reject(new Error(`${name} is set to fail`));
  }, methodName);
}
