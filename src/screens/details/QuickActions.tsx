import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { CONTROL_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { isCallable } from '../../services/search/searchSection';
import { useContactActions } from '../shared/useContactActions';

/** One-tap actions on the contact's first number and first email. */
export function QuickActions({ contact }: { contact: ContactSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { callNumber, sendText, sendEmail } = useContactActions();
  const phone = contact.phones.find(isCallable);
  const [email] = contact.emails;

  return (
    <View style={styles.row}>
      <ActionTile
        isCall
        icon="phone"
        label={t('details.call')}
        onPress={phone && (() => callNumber(phone.number, contact.id))}
      />
      <ActionTile
        icon="message-outline"
        label={t('details.text')}
        onPress={phone && (() => sendText(phone.number))}
      />
      <ActionTile
        icon="email-outline"
        label={t('details.email')}
        onPress={email && (() => sendEmail(email.address))}
      />
      <ActionTile
        icon="tag-outline"
        label={t('details.tags')}
        onPress={() => navigation.navigate('TagSettings', { contactId: contact.id })}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  isCall?: boolean;
  /** Without it, the tile is disabled. */
  onPress?: () => void;
}

function ActionTile({ icon, label, isCall = false, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const isFilled = isCall && onPress !== undefined;
  const color = isFilled ? 'onCall' : 'accent';
  return (
    <Touchable
      feedback="fade"
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tile, isFilled && styles.callTile]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.surface,
  },
  callTile: { backgroundColor: palette.call },
}));
