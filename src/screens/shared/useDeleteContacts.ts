import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { RETENTION_DAYS } from '../../services/contacts/recycleBinRetention';
import { getDisplayName } from '../../services/names/displayName';
import { useServices, useStores } from '../../stores/StoresContext';
import { useRestoreContacts } from './useRestoreContacts';
import { getErrorMessageKey } from './useRunAction';

/**
 * Returns a function that confirms, moves contacts to the recycle bin and offers Undo. It resolves
 * to whether any contact was deleted, and never rejects.
 */
export function useDeleteContacts(): (contactIds: readonly string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const stores = useStores();
  const { addressBook } = useServices();
  const restoreContacts = useRestoreContacts();

  function getTitle(contactIds: readonly string[]): string {
    const contact = stores.contacts.getState().contactsById.get(contactIds[0] ?? '');
    const name = contact && contactIds.length === 1 ? getDisplayName(contact) : '';
    return name
      ? t('recycleBin.deleteNamedTitle', { name })
      : t('recycleBin.deleteTitle', { count: contactIds.length });
  }

  function confirmDelete(contactIds: readonly string[]): Promise<boolean> {
    const paragraphs = [
      t('recycleBin.deleteMessage', { count: contactIds.length, days: RETENTION_DAYS }),
      t('recycleBin.notRestorable'),
      ...(addressBook.supportsNotes ? [] : [t('recycleBin.notesLost')]),
    ];
    return confirm({
      title: getTitle(contactIds),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return async (contactIds) => {
    if (contactIds.length === 0 || !(await confirmDelete(contactIds))) return false;
    try {
      const { ids, failedCount } = await stores.recycleBin.getState().deleteContacts(contactIds);
      const message =
        failedCount > 0
          ? t('recycleBin.deletedWithFailures', { deletedCount: ids.length, failedCount })
          : t('recycleBin.deleted', { count: ids.length });
      const undoAction = { label: t('common.undo'), onPress: () => restoreContacts(ids) };
      showToast(message, ids.length > 0 ? undoAction : undefined);
      return ids.length > 0;
    } catch (error) {
      showToast(t(getErrorMessageKey(error)));
      return false;
    }
  };
}
