import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { DuplicateGroup } from '../../services/duplicates/duplicateGroup';
import { useAppStore } from '../../stores/StoresContext';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { useRunAction } from '../shared/useRunAction';
import { GroupCard } from './GroupCard';

type ListItem =
  | { type: 'section'; key: 'certainSection' | 'reviewSection'; count: number }
  | { type: 'group'; key: string; group: DuplicateGroup };

export function GroupList({ groups }: { groups: readonly DuplicateGroup[] }): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => createListItems(groups), [groups]);

  if (groups.length === 0) {
    return (
      <>
        <LimitedAccessBanner style={styles.content} />
        <EmptyState
          icon="account-check-outline"
          title={t('duplicates.emptyTitle')}
          message={t('duplicates.emptyMessage')}
        />
        <View style={styles.content}>
          <DismissedGroupsBanner />
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => `${item.type}:${item.key}`}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <LimitedAccessBanner />
          <AppText color="secondaryText">
            {t('duplicates.summary', { count: groups.length })}
          </AppText>
        </View>
      }
      ListFooterComponent={DismissedGroupsBanner}
      renderItem={({ item }) =>
        item.type === 'section' ? (
          <View style={styles.section}>
            <Section title={t(`duplicates.${item.key}`, { count: item.count })} />
          </View>
        ) : (
          <View style={styles.group}>
            <GroupCard group={item.group} />
          </View>
        )
      }
    />
  );
}

function createListItems(groups: readonly DuplicateGroup[]): ListItem[] {
  return (['certainSection', 'reviewSection'] as const).flatMap((key) => {
    const items = groups
      .filter((group) => (group.reviewReason === null) === (key === 'certainSection'))
      .map((group): ListItem => ({ type: 'group', key: group.contacts[0]?.id ?? '', group }));
    return items.length === 0 ? [] : [{ type: 'section', key, count: items.length }, ...items];
  });
}

function DismissedGroupsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const dismissalIds = useAppStore('duplicates', (state) => state.appliedDismissalIds);
  const removeDismissals = useAppStore('duplicates', (state) => state.removeDismissals);
  if (dismissalIds.length === 0) return null;
  return (
    <Banner
      icon="eye-off-outline"
      tone="neutral"
      message={t('duplicates.hiddenGroups', { count: dismissalIds.length })}
      action={{
        label: t('duplicates.showAgain'),
        onPress: () => runAction(() => removeDismissals(dismissalIds)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: 12, paddingVertical: 4 },
  section: { paddingVertical: 8 },
  group: { paddingBottom: 12 },
});
