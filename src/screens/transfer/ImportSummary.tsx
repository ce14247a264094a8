import { useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useTranslation } from '../../components/TranslationContext';
import type { ImportPlan } from '../../services/vcard/importing/importPlan';
import type { ImportResult } from '../../services/vcard/importing/runImport';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportList } from './ImportList';
import { createProblemItems } from './importListItems';

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  result: ImportResult;
}

export function ImportSummary({ fileName, plan, result }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(
    () => createProblemItems([...result.problems, ...plan.skippedCards]),
    [plan, result],
  );
  const isCompleted = result.status === 'completed';

  return (
    <ImportList items={items}>
      <ImportCountsCard
        icon={isCompleted ? 'check' : 'pause'}
        tone={isCompleted ? 'accent' : 'warning'}
        title={t(isCompleted ? 'transfer.summary.completed' : 'transfer.summary.stopped')}
        fileName={fileName}
        additionLabel={t('transfer.counts.added')}
        additionCount={result.addedCount}
        presentCount={plan.presentCount}
        skippedCount={plan.skippedCards.length + result.failedCount}
      />
      {result.status === 'permissionDenied' && (
        <Banner tone="warning" icon="lock-outline" message={t('transfer.summary.accessLost')} />
      )}
      {!isCompleted && <Banner message={t('transfer.summary.resume')} />}
      {result.updatedCount > 0 && (
        <Banner
          icon="account-edit-outline"
          message={t('transfer.summary.updated', { count: result.updatedCount })}
        />
      )}
    </ImportList>
  );
}
