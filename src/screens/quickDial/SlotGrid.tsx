import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CARD_RADIUS } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactPhone } from '../../services/calls/phoneDirectory';
import { QUICK_DIAL_SLOTS } from '../../services/calls/quickDial';
import { getContactTitle } from '../../services/names/displayName';
import { ContactAvatar } from '../shared/ContactAvatar';

const AVATAR_SIZE = 48;

interface SlotGridProps {
  targetsBySlot: ReadonlyMap<number, ContactPhone>;
  onPressSlot: (slot: number) => void;
}

/** The slots, laid out like the keys that call them. */
export function SlotGrid({ targetsBySlot, onPressSlot }: SlotGridProps): ReactElement {
  const styles = useStyles();
  const { t, formatLabel } = useTranslation();

  return (
    <View style={styles.grid}>
      {QUICK_DIAL_SLOTS.map((slot) => {
        const target = targetsBySlot.get(slot);
        const name = target ? getContactTitle(target.contact) : t('dialer.quickDial.emptySlot');
        return (
          <Touchable
            key={slot}
            aria-label={t('dialer.quickDial.slotLabel', { slot, name })}
            feedback="fade"
            onPress={() => onPressSlot(slot)}
            style={styles.slot}
          >
            <AppText
              variant="title"
              color={target ? 'text' : 'secondaryText'}
              allowFontScaling={false}
              style={styles.digit}
            >
              {slot}
            </AppText>
            {target ? (
              <ContactAvatar contact={target.contact} size={AVATAR_SIZE} />
            ) : (
              <View style={styles.emptyAvatar}>
                <Icon name="plus" color="accent" />
              </View>
            )}
            <AppText
              variant="label"
              color={target ? 'text' : 'secondaryText'}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.label}>
              {target ? formatLabel(target.phone.label) : ''}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  slot: {
    flexBasis: '30%',
    flexGrow: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 30,
    paddingBottom: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.surface,
  },
  digit: { position: 'absolute', top: 8, left: 12 },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: palette.key,
  },
  name: { maxWidth: '100%', marginTop: 8 },
  label: { maxWidth: '100%', minHeight: 14, fontWeight: '400' },
}));
