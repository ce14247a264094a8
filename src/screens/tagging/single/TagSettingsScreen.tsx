import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import { ContactsGate } from '../../shared/ContactsGate';
import { MissingContactState } from '../../shared/MissingContactState';
import { TagSettingsForm } from './TagSettingsForm';
import { useNamedContact } from './useNamedContact';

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
        <MissingContactState />
      </ContactsGate>
    </Screen>
  );
}
