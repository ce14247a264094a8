import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { useTranslation } from '../../../components/TranslationContext';
import type { Operation } from '../../../services/tagging/operation';

interface OperationBadgeProps {
  operation: Operation;
  isUndone: boolean;
}

/** Renders nothing for an operation that ran to its end and still stands. */
export function OperationBadge({ operation, isUndone }: OperationBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (isUndone) return <Badge tone="neutral" label={t('tagging.history.undone')} />;
  if (operation.finishedAt === null) {
    return <Badge tone="warning" label={t('tagging.history.interrupted')} />;
  }
  if (operation.remainingCount > 0) {
    return <Badge tone="neutral" label={t('tagging.history.stopped')} />;
  }
  return null;
}
