import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';

export function TaggingStatusCard({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const {
    pendingCount,
    taggedCount,
    failedCount,
    taggableCount: totalCount,
  } = useAppStore('tagging', (state) => state);
  const progressText = t('manage.taggedProgress', { tagged: taggedCount, total: totalCount });

  function getTitle(): string {
    if (pendingCount > 0) return t('manage.pendingTitle', { count: pendingCount });
    if (failedCount > 0) return t('manage.failedTitle', { count: failedCount });
    return t(totalCount > 0 ? 'manage.allTaggedTitle' : 'manage.nothingToTagTitle');
  }

  return (
    <Card>
      <View>
        <AppText variant="secondary" color="secondaryText">
          {t('manage.searchTags')}
        </AppText>
        <AppText role="heading" variant="headline">
          {getTitle()}
        </AppText>
      </View>
      {totalCount > 0 && (
        <View style={{ gap: 8 }}>
          <ProgressBar label={progressText} completedCount={taggedCount} totalCount={totalCount} />
          <AppText variant="secondary" color="secondaryText">
            {progressText}
          </AppText>
        </View>
      )}
      {pendingCount > 0 && (
        <Button label={t('manage.tagPending', { count: pendingCount })} onPress={onStart} />
      )}
      {pendingCount === 0 && failedCount > 0 && (
        <Button label={t('common.retry')} onPress={onStart} />
      )}
    </Card>
  );
}
