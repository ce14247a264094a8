import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HighlightedText } from '../../components/HighlightedText';
import { CONTROL_RADIUS, SCREEN_MARGIN } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';

/** The keys of the initials Z and T, which the hint's text uses as its example. */
const EXAMPLE_KEYS = [
  { digit: '9', letters: { text: 'WXYZ', ranges: [{ start: 3, end: 4 }] } },
  { digit: '8', letters: { text: 'TUV', ranges: [{ start: 0, end: 1 }] } },
];

export function DialerHint(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasNoContacts = useAppStore(
    'contacts',
    (state) => state.status === 'ready' && state.contacts.length === 0,
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.keys}>
        {EXAMPLE_KEYS.map(({ digit, letters }) => (
          <View key={digit} style={styles.key}>
            <AppText variant="title" allowFontScaling={false}>
              {digit}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              allowFontScaling={false}
              style={styles.letters}
            >
              <HighlightedText {...letters} />
            </AppText>
          </View>
        ))}
      </View>
      <AppText role="heading" variant="row" isCentered>
        {t('dialer.hintTitle')}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t(hasNoContacts ? 'dialer.noContactsMessage' : 'dialer.hintMessage')}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: SCREEN_MARGIN,
  },
  keys: { flexDirection: 'row', gap: 8, marginBottom: 12 },
  key: {
    width: 64,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.surface,
  },
  letters: { letterSpacing: 1 },
}));
