import { useMemo, useState, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ExportResult } from '../../services/vcard/exporting/createExportFile';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { useRunAction } from '../shared/useRunAction';
import { ExportedFile } from './ExportedFile';
import { ExportSelectionCard } from './ExportSelectionCard';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { addressBook, fileTransfer } = useServices();
  const runAction = useRunAction();
  const allContacts = useAppStore('contacts', (state) => state.contacts);
  const exportContacts = useAppStore('transfer', (state) => state.exportContacts);
  const [includeTags, setIncludeTags] = useState(true);
  const [result, setResult] = useState<ExportResult | null>(null);
  const contacts = useMemo(() => {
    const selectedIds = new Set(route.params.contactIds);
    return allContacts.filter(({ id }) => selectedIds.has(id));
  }, [allContacts, route.params.contactIds]);
  const header = <StackHeader title={t('transfer.export')} />;

  async function startExport(): Promise<void> {
    const contactIds = contacts.map(({ id }) => id);
    const newResult = await exportContacts(contactIds, { includeTags });
    if (!newResult) return showToast(t('transfer.exporting.cancelled'));
    if (newResult.exportedCount === 0) return showToast(t('errors.readFailed'));
    setResult(newResult);
    // The share sheet would cover the warning that the file is incomplete.
    if (newResult.unreadableIds.length === 0) await fileTransfer.shareFile(newResult.file);
  }

  if (result) {
    const footer = (
      <>
        <Button
          icon="export-variant"
          label={t('transfer.exporting.share')}
          onPress={() => runAction(() => fileTransfer.shareFile(result.file))}
        />
        <Button variant="text" label={t('common.done')} onPress={() => navigation.goBack()} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <ExportedFile result={result} />
      </Screen>
    );
  }

  if (contacts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off-outline"
          title={t('transfer.exporting.emptyTitle')}
          message={t('transfer.exporting.emptyMessage')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t('transfer.exporting.start', { count: contacts.length })}
      onPress={() => runAction(startExport)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {!addressBook.supportsNotes && (
          <Banner
            tone="warning"
            icon="note-off-outline"
            message={t('transfer.exporting.lostNotes')}
          />
        )}
        {contacts.length === allContacts.length && <LimitedAccessBanner />}
        <ExportSelectionCard contacts={contacts} />
        <Section footnote={t('transfer.exporting.footnote')}>
          <RowCard>
            <SwitchRow
              title={t('transfer.exporting.includeTags')}
              subtitle={t(`transfer.exporting.${includeTags ? 'tagsIncluded' : 'tagsOmitted'}`)}
              isOn={includeTags}
              onChange={setIncludeTags}
            />
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
