import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { useTranslation } from '../../../components/TranslationContext';
import { ENTRY_RESULTS, type OperationCounts } from '../../../services/tagging/operation';
import { CountSummary } from '../../shared/CountSummary';

const RESULT_COLORS = {
  written: 'accent',
  unchanged: 'text',
  skipped: 'text',
  failed: 'destructive',
} as const;

export function ResultCounts({ counts }: { counts: OperationCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CountSummary
        counts={ENTRY_RESULTS.map((result) => ({
          label: t(`tagging.results.${result}`),
          count: counts[result],
          color: RESULT_COLORS[result],
        }))}
      />
    </Card>
  );
}
