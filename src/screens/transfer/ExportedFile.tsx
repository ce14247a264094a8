import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useTranslation } from '../../components/TranslationContext';
import { getContactTitle } from '../../services/names/displayName';
import type { ExportResult } from '../../services/vcard/exporting/createExportFile';
import { useAppStore } from '../../stores/StoresContext';

const MAX_LISTED_NAME_COUNT = 10;

export function ExportedFile({ result }: { result: ExportResult }): ReactElement {
  const { t } = useTranslation();
  const contactsById = useAppStore('contacts', (state) => state.contactsById);
  const { file, exportedCount, unreadableIds } = result;

  const names = unreadableIds.slice(0, MAX_LISTED_NAME_COUNT).map((contactId) => {
    const contact = contactsById.get(contactId);
    return (contact && getContactTitle(contact)) || t('common.noName');
  });
  if (unreadableIds.length > names.length) names.push('…');

  return (
    <EmptyState
      icon="file-check-outline"
      title={t('transfer.exporting.readyTitle', { count: exportedCount })}
      message={t('transfer.exporting.readyMessage', { fileName: file.name })}
    >
      {unreadableIds.length > 0 && (
        <View style={styles.warning}>
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t('transfer.exporting.unreadable', {
              count: unreadableIds.length,
              names: names.join(t('transfer.exporting.nameSeparator')),
            })}
          />
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'stretch', marginTop: 12, marginHorizontal: -8 },
});
