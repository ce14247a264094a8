import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { useTranslation } from '../../../components/TranslationContext';

export function ConflictBanner({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="pencil-outline"
      message={t('tagging.backups.conflicts', { count })}
    />
  );
}
