import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { KeypadIllustration } from './KeypadIllustration';

const FEATURES = [
  { name: 'search', icon: 'dialpad' },
  { name: 'tag', icon: 'tag-multiple-outline' },
  { name: 'privacy', icon: 'shield-check-outline' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const requestPermission = useAppStore('contacts', (state) => state.requestPermission);

  return (
    <Screen
      footer={
        <>
          <AppText variant="secondary" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
            {t('access.welcomeMessage')}
          </AppText>
          <Button label={t('common.continue')} onPress={() => runAction(requestPermission)} />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.content}>
          <AppText role="heading" variant="tabTitle" isCentered maxFontSizeMultiplier={1.3}>
            {t('access.welcomeTitle')}
          </AppText>
          <KeypadIllustration />
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <IconTile icon={icon} size={44} />
              <View style={styles.featureText}>
                <AppText variant="button">{t(`access.${name}Title`)}</AppText>
                <AppText variant="secondary" color="secondaryText">
                  {t(`access.${name}Message`)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 16, paddingHorizontal: 8 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  featureText: { flex: 1 },
});
