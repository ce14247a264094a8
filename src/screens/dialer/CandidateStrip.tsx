import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TOUCH_TARGET_SIZE } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { describeCandidate } from '../../services/search/searchByDigits';
import { useAppStore } from '../../stores/StoresContext';
import { useDialerCall } from './useDialerCall';

const MAX_CHIP_COUNT = 9;

/** The first candidates as chips within reach of the thumb. A tap calls. */
export function CandidateStrip(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const candidates = useAppStore('dialer', (state) => state.candidates);
  const showsNames = useAppStore('settings', (state) => state.candidateLabel === 'name');
  const callNumber = useDialerCall();
  const scrollView = useRef<ScrollView>(null);
  const isScrolled = useRef(false);

  useEffect(() => {
    if (isScrolled.current) scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [candidates]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={(event) => (isScrolled.current = event.nativeEvent.contentOffset.x > 0)}
      contentContainerStyle={styles.strip}
    >
      {candidates
        .slice(0, MAX_CHIP_COUNT)
        .map(describeCandidate)
        .map(({ contact, phone, title, number }, index) => {
          const name = title.text || number.text;
          return (
            <Touchable
              key={index}
              aria-label={t('dialer.callCandidate', { position: index + 1, name })}
              feedback="fade"
              onPress={() => callNumber(phone.number, contact.id)}
              style={styles.target}
            >
              <View style={styles.chip}>
                <AppText
                  variant="button"
                  color="accent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {showsNames ? name : index + 1}
                </AppText>
              </View>
            </Touchable>
          );
        })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { gap: 6, paddingHorizontal: 3, paddingTop: 6 },
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    height: 36,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 18,
    backgroundColor: palette.accentContainer,
  },
  label: { fontSize: 15, textAlign: 'center' },
}));
