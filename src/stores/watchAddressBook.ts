import { hasContactsAccess } from './contactsStore';
import type { Stores } from './createStores';
import type { Services } from '../services/platform/services';

/** The system sends one event per changed row, so a sync arrives as a burst. */
const CHANGE_DEBOUNCE_MS = 300;

/**
 * Loads the contacts, and reloads them when the address book changes or the app returns to the
 * foreground. A reload waits for a running job. Returns a function that stops watching.
 */
export function watchAddressBook(services: Services, { contacts, jobs }: Stores): () => void {
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromChanges: (() => void) | undefined;

  function reloadWhenIdle(): void {
    if (jobs.getState().isBusy) scheduleReload();
    else void contacts.getState().reloadContacts();
  }

  function scheduleReload(): void {
    clearTimeout(reloadTimer);
    reloadTimer = setTimeout(reloadWhenIdle, CHANGE_DEBOUNCE_MS);
  }

  function subscribeOncePermitted(): void {
    if (!hasContactsAccess(contacts.getState().permission)) return;
    unsubscribeFromChanges ??= services.addressBook.subscribeToChanges(scheduleReload);
  }

  const unsubscribeFromStore = contacts.subscribe(subscribeOncePermitted);
  const unsubscribeFromForeground = services.appHost.subscribeToForeground(reloadWhenIdle);
  subscribeOncePermitted();
  reloadWhenIdle();

  return () => {
    clearTimeout(reloadTimer);
    unsubscribeFromStore();
    unsubscribeFromForeground();
    unsubscribeFromChanges?.();
  };
}
