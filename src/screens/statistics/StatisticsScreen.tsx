import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import {
  computeStatistics,
  type RankingEntry,
  type Statistics,
} from '../../services/statistics/computeStatistics';
import { useAppStore } from '../../stores/StoresContext';
import { AsyncContent, useAsyncResult } from '../shared/AsyncContent';
import { ContactsGate } from '../shared/ContactsGate';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { BarChart } from './BarChart';
import { CounterCard } from './CounterCard';

export function StatisticsScreen({ navigation }: StackScreenProps<'Statistics'>): ReactElement {
  const { t, language } = useTranslation();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const result = useAsyncResult(
    useCallback(
      () => computeStatistics(contacts, { defaultRegion, language }),
      [contacts, defaultRegion, language],
    ),
  );

  function openEntry(entry: RankingEntry): void {
    navigation.navigate('StatisticsContacts', entry);
  }

  function renderStatistics(statistics: Statistics): ReactElement {
    if (contacts.length === 0) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
          action={{
            label: t('statistics.addContact'),
            onPress: () => navigation.navigate('ContactEditor'),
          }}
        />
      );
    }
    return (
      <ScrollContent>
        <LimitedAccessBanner />
        <CounterCard statistics={statistics} />
        <BarChart
          title={t('statistics.topLocations')}
          footnote={t('statistics.locationsFootnote')}
          emptyMessage={t('statistics.noLocations')}
          entries={statistics.topLocations}
          onPressEntry={openEntry}
        />
        <BarChart
          title={t('statistics.topCompanies')}
          emptyMessage={t('statistics.noCompanies')}
          entries={statistics.topCompanies}
          onPressEntry={openEntry}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen header={<StackHeader title={t('manage.statistics')} />}>
      <ContactsGate>
        <AsyncContent
          result={result}
          loadingMessage={t('statistics.loading')}
          errorTitle={t('statistics.failedTitle')}
        >
          {renderStatistics}
        </AsyncContent>
      </ContactsGate>
    </Screen>
  );
}
