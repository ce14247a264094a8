import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';

/** Covers the app while a job runs. */
export function JobProgressSheet(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useAppStore('jobs', (state) => state.progress);
  const cancelJob = useAppStore('jobs', (state) => state.cancelJob);
  if (!progress) return null;

  const { titleKey, completedCount, totalCount, isCancelling } = progress;
  return (
    <Sheet
      title={t(titleKey)}
      footer={
        <>
          <ProgressBar
            label={t(titleKey)}
            completedCount={completedCount}
            totalCount={totalCount}
          />
          <AppText color="secondaryText" isNumeric style={{ marginBottom: 12 }}>
            {totalCount > 0
              ? t('common.progress', { completed: completedCount, total: totalCount })
              : t('common.preparing')}
          </AppText>
          <Button
            variant="tonal"
            label={t(isCancelling ? 'common.cancelling' : 'common.cancel')}
            isDisabled={isCancelling}
            onPress={cancelJob}
          />
        </>
      }
    />
  );
}
