import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../components/TranslationContext';
import { useServices } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

export function AccessDeniedScreen(): ReactElement {
  const { t } = useTranslation();
  const { urlLauncher } = useServices();
  const runAction = useRunAction();
  return (
    <Screen>
      <EmptyState
        icon="account-lock-outline"
        title={t('access.deniedTitle')}
        message={t('access.deniedMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => runAction(() => urlLauncher.openAppSettings()),
        }}
      />
    </Screen>
  );
}
