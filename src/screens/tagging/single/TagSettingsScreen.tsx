import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import { ContactsGate } from '../../shared/ContactsGate';
import { useNamedContact } from '../shared/useNamedContact';
import { TagSettingsForm } from './TagSettingsForm';

export function TagSettingsScreen({
  navigation,
  route,
}: StackScreenProps<'TagSettings'>): ReactElement {
  const { t } = useTranslation();
  const target = useNamedContact(route.params.contactId);
  if (target) return <TagSettingsForm target={target} onSaved={() => navigation.goBack()} />;

  return (
    <Screen header={<StackHeader title={t('tagging.single.title')} />}>
      <ContactsGate>
        <EmptyState
          icon="account-off-outline"
          title={t('tagging.single.missingTitle')}
          message={t('errors.notFound')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </ContactsGate>
    </Screen>
  );
}
