import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { AppIconImage } from './AppIconImage';

const CREDITS = [
  { use: 'regions', source: 'libphonenumber, The Libphonenumber Authors · Apache 2.0' },
  { use: 'pinyin', source: 'pinyin-pro · MIT' },
  { use: 'characterForms', source: 'Unicode CLDR, Unicode, Inc. · Unicode License' },
  { use: 'transliteration', source: 'AnyAscii, Hunter WB · ISC' },
  { use: 'typeface', source: 'Inter, The Inter Project Authors · SIL OFL 1.1' },
  { use: 'icons', source: 'Material Design Icons, Pictogrammers · Apache 2.0' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appHost } = useServices();
  const icon = useAppStore('settings', (state) => state.icon);

  return (
    <Screen header={<StackHeader title={t('settings.about')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <AppIconImage name={icon} />
          <AppText variant="headline" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color="secondaryText">
            {t('settings.version', { version: appHost.version })}
          </AppText>
        </View>
        <Section title={t('settings.privacy')}>
          <Card>
            <AppText>{t('settings.privacyStatement')}</AppText>
            <AppText>{t('settings.privacySync')}</AppText>
          </Card>
        </Section>
        <Section title={t('settings.credits')}>
          <RowCard>
            {CREDITS.map(({ use, source }) => (
              <ListRow key={use} title={t(`settings.creditUses.${use}`)} subtitle={source} />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  name: { marginTop: 12 },
});
