import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useTranslation } from '../../components/TranslationContext';

interface LoadErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces content that could not be read. */
export function LoadErrorState({ onRetry, ...texts }: LoadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...texts}
      icon="alert-circle-outline"
      tone="destructive"
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
