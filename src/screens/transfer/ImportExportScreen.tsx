import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { useRunAction } from '../shared/useRunAction';

export function ImportExportScreen({ navigation }: StackScreenProps<'ImportExport'>): ReactElement {
  const { t, formatCount } = useTranslation();
  const runAction = useRunAction();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const groups = useAppStore('groups', (state) => state.groups);
  const chooseImportFile = useAppStore('transfer', (state) => state.chooseImportFile);
  const nonEmptyGroups = groups.filter(({ memberIds }) => memberIds.length > 0);

  async function openImport(): Promise<void> {
    if (await chooseImportFile()) navigation.navigate('Import');
  }

  function openExport(contactIds: string[]): void {
    navigation.navigate('Export', { contactIds });
  }

  return (
    <Screen header={<StackHeader title={t('manage.importExport')} />}>
      <ContactsGate>
        <ScrollContent>
          <LimitedAccessBanner />
          <Section title={t('transfer.import')}>
            <Card>
              <View style={styles.heading}>
                <IconTile icon="tray-arrow-down" />
                <AppText variant="row" style={styles.title}>
                  {t('transfer.home.importTitle')}
                </AppText>
              </View>
              <AppText color="secondaryText">{t('transfer.home.importMessage')}</AppText>
              <Button label={t('transfer.home.chooseFile')} onPress={() => runAction(openImport)} />
            </Card>
          </Section>

          {contacts.length === 0 ? (
            <Section title={t('transfer.export')}>
              <Card>
                <AppText color="secondaryText">{t('transfer.home.nothingToExport')}</AppText>
              </Card>
            </Section>
          ) : (
            <Section title={t('transfer.export')} footnote={t('transfer.home.exportFootnote')}>
              <RowCard>
                <NavigationRow
                  icon="tray-arrow-up"
                  title={t('transfer.home.allContacts')}
                  value={formatCount(contacts.length)}
                  onPress={() => openExport(contacts.map(({ id }) => id))}
                />
                {nonEmptyGroups.map(({ id, name, memberIds }) => (
                  <NavigationRow
                    key={id}
                    icon="account-multiple-outline"
                    title={name}
                    value={formatCount(memberIds.length)}
                    onPress={() => openExport(memberIds)}
                  />
                ))}
              </RowCard>
            </Section>
          )}
        </ScrollContent>
      </ContactsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
