import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslation } from '../../components/TranslationContext';
import type { Translate } from '../../services/i18n/translator';
import type { TagProgress } from '../../services/tagging/tagProgress';
import { useAppStore } from '../../stores/StoresContext';

interface TaggingStatus {
  title: string;
  action?: { label: string; route: 'BatchWrite' | 'ImportExport' };
}

/** Explains tags until the first one is written, and shows the progress from then on. */
export function TaggingStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useAppStore('tagging', (state) => state);
  const { taggedCount, taggableCount } = progress;
  const { title, action } = describeStatus(t, progress);
  const progressText = t('manage.taggedProgress', { tagged: taggedCount, total: taggableCount });

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="secondary" color="secondaryText">
          {t('manage.searchTags')}
        </AppText>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
      </View>
      {taggedCount > 0 ? (
        <View style={styles.progress}>
          <ProgressBar
            label={progressText}
            completedCount={taggedCount}
            totalCount={taggableCount}
          />
          <AppText variant="secondary" color="secondaryText">
            {progressText}
          </AppText>
        </View>
      ) : (
        <AppText variant="secondary" color="secondaryText">
          {t('manage.tagsExplanation')}
        </AppText>
      )}
      {action && <Button label={action.label} onPress={() => navigation.navigate(action.route)} />}
    </Card>
  );
}

function describeStatus(
  t: Translate,
  { pendingCount, failedCount, taggableCount }: TagProgress,
): TaggingStatus {
  if (pendingCount > 0) {
    return {
      title: t('manage.pendingTitle', { count: pendingCount }),
      action: { label: t('manage.tagPending', { count: pendingCount }), route: 'BatchWrite' },
    };
  }
  if (failedCount > 0) {
    return {
      title: t('manage.failedTitle', { count: failedCount }),
      action: { label: t('common.retry'), route: 'BatchWrite' },
    };
  }
  if (taggableCount > 0) return { title: t('manage.allTaggedTitle') };
  return {
    title: t('manage.nothingToTagTitle'),
    action: { label: t('manage.importContacts'), route: 'ImportExport' },
  };
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  progress: { gap: 8 },
});
