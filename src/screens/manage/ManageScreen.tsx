import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import type { TabScreenProps } from '../../navigation/routes';
import { ContactsGate } from '../shared/ContactsGate';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { TaggingStatusCard } from './TaggingStatusCard';
import { useManageValues } from './useManageValues';

const SECTIONS = [
  {
    titleKey: 'manage.tagsSection',
    entries: [
      { route: 'BatchWrite', titleKey: 'manage.batchWrite', icon: 'tag-plus-outline' },
      { route: 'Rules', titleKey: 'manage.rules', icon: 'tune-variant' },
      { route: 'Backups', titleKey: 'manage.backups', icon: 'backup-restore' },
      { route: 'OperationHistory', titleKey: 'manage.history', icon: 'history' },
      { route: 'ClearTags', titleKey: 'manage.clearTags', icon: 'tag-off-outline' },
    ],
  },
  {
    titleKey: 'manage.contactsSection',
    entries: [
      {
        route: 'Duplicates',
        titleKey: 'manage.duplicates',
        icon: 'account-multiple-check-outline',
      },
      { route: 'CardScan', titleKey: 'manage.cardScan', icon: 'card-account-details-outline' },
      { route: 'Statistics', titleKey: 'manage.statistics', icon: 'chart-bar' },
      { route: 'Groups', titleKey: 'manage.groups', icon: 'account-group-outline' },
      { route: 'ImportExport', titleKey: 'manage.importExport', icon: 'swap-vertical' },
      { route: 'RecycleBin', titleKey: 'manage.recycleBin', icon: 'trash-can-outline' },
    ],
  },
] as const;

export function ManageScreen({ navigation }: TabScreenProps<'Manage'>): ReactElement {
  const { t } = useTranslation();
  const valueByRoute = useManageValues();

  return (
    <Screen header={<TabHeader title={t('tabs.manage')} />}>
      <ContactsGate>
        <ScrollContent>
          <LimitedAccessBanner />
          <TaggingStatusCard />
          {SECTIONS.map((section) => (
            <Section key={section.titleKey} title={t(section.titleKey)}>
              <RowCard>
                {section.entries.map(({ route, titleKey, icon }) => (
                  <NavigationRow
                    key={route}
                    icon={icon}
                    title={t(titleKey)}
                    value={valueByRoute[route]}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowCard>
            </Section>
          ))}
        </ScrollContent>
      </ContactsGate>
    </Screen>
  );
}
