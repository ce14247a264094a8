import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { getContactTitle } from '../../services/names/displayName';
import { ContactAvatar } from '../shared/ContactAvatar';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 56;

export function ExportSelectionCard({
  contacts,
}: {
  contacts: readonly ContactSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const onlyContact = contacts.length === 1 ? contacts[0] : undefined;
  const title =
    (onlyContact && getContactTitle(onlyContact)) ||
    t('common.contactCount', { count: contacts.length });

  return (
    <Card style={styles.card}>
      <View style={styles.avatars}>
        {contacts.slice(0, MAX_AVATAR_COUNT).map((contact) => (
          <View key={contact.id} style={styles.avatar}>
            <ContactAvatar contact={contact} size={AVATAR_SIZE} />
          </View>
        ))}
      </View>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t('transfer.exporting.format')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { alignItems: 'center', gap: 4, paddingVertical: 24 },
  avatars: { flexDirection: 'row', marginBottom: 8 },
  avatar: {
    marginHorizontal: -6,
    padding: 3,
    borderRadius: AVATAR_SIZE,
    backgroundColor: palette.surface,
  },
}));
