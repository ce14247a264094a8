import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { formatFullName, formatSpelling } from '../../services/contacts/contactText';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getContactTitle, getDisplayName } from '../../services/names/displayName';
import { DETAIL_SEPARATOR } from '../shared/useNumberText';

interface ContactHeadingProps {
  contact: ContactSummary;
  photoUri?: string | null;
}

export function ContactHeading({ contact, photoUri }: ContactHeadingProps): ReactElement {
  const { t } = useTranslation();
  const displayName = getDisplayName(contact);
  const work = [contact.jobTitle, contact.department, contact.company]
    .filter((text) => text && text !== displayName)
    .join(DETAIL_SEPARATOR);

  return (
    <View style={styles.heading}>
      <View style={styles.avatar}>
        <Avatar
          name={displayName}
          initials={getAvatarInitials(contact)}
          photoUri={photoUri}
          size={104}
        />
      </View>
      <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.4} isCentered selectable>
        {formatFullName(contact) || getContactTitle(contact) || t('common.noName')}
      </AppText>
      {[formatSpelling(contact), work].filter(Boolean).map((line, index) => (
        <AppText key={index} color="secondaryText" isCentered selectable>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  avatar: { alignSelf: 'center', marginBottom: 10 },
});
