import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { ContactSearchList } from '../shared/ContactSearchList';
import { ContactsGate } from '../shared/ContactsGate';

export function AddToContactScreen({
  navigation,
  route,
}: StackScreenProps<'AddToContact'>): ReactElement {
  const { phoneNumber } = route.params;
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('dialer.addToContact')} />}>
      <ContactsGate>
        <ContactSearchList
          onPressContact={({ id }) =>
            navigation.replace('ContactEditor', { contactId: id, phoneNumber })
          }
        />
      </ContactsGate>
    </Screen>
  );
}
