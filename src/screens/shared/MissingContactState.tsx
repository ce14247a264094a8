import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useTranslation } from '../../components/TranslationContext';

/** Replaces the content of a screen whose contact is no longer in the address book. */
export function MissingContactState(): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-off-outline"
      title={t('details.missingTitle')}
      message={t('details.missingMessage')}
      action={{ label: t('details.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
