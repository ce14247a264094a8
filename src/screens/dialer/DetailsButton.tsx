import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { getContactTitle } from '../../services/names/displayName';

export const DetailsButton = memo(function DetailsButton({
  contact,
}: {
  contact: ContactSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="information-outline"
      color="secondaryText"
      label={t('dialer.detailsOf', { name: getContactTitle(contact) })}
      onPress={() => navigation.navigate('ContactDetails', { contactId: contact.id })}
    />
  );
});
