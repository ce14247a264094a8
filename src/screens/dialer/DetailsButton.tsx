import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';

interface DetailsButtonProps {
  label: string;
  /** Called on press, so the button need not re-render when its row shows another contact. */
  getContactId: () => string | undefined;
}

export function DetailsButton({ label, getContactId }: DetailsButtonProps): ReactElement {
  const navigation = useNavigation();

  function openDetails(): void {
    const contactId = getContactId();
    if (contactId !== undefined) navigation.navigate('ContactDetails', { contactId });
  }

  return (
    <IconButton
      icon="information-outline"
      color="secondaryText"
      label={label}
      onPress={openDetails}
    />
  );
}
