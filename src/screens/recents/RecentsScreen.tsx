import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';

export function RecentsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.recents')} />}>{null}</Screen>;
}
