import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { OptionSettingRow, SwitchSettingRow } from './SettingRows';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appHost, appIcons } = useServices();
  const icon = useAppStore('settings', (state) => state.icon);
  const backgroundColor = useAppStore('settings', (state) => state.backgroundColor);
  const hasBackgroundImage = useAppStore('settings', (state) => state.backgroundImageKey !== null);

  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollContent>
        <Section title={t('settings.appearanceSection')}>
          <RowCard>
            <OptionSettingRow
              name="language"
              icon="translate"
              title={t('settings.language')}
              options={[
                { value: 'system', label: t('settings.system') },
                { value: 'en', label: 'English' },
                { value: 'zh', label: '简体中文' },
              ]}
            />
            <OptionSettingRow
              name="theme"
              icon="theme-light-dark"
              title={t('settings.theme')}
              options={[
                { value: 'system', label: t('settings.system') },
                { value: 'light', label: t('settings.light') },
                { value: 'dark', label: t('settings.dark') },
              ]}
            />
            <NavigationRow
              icon="image-outline"
              title={t('settings.background')}
              value={t(
                hasBackgroundImage
                  ? 'settings.backgroundImage'
                  : `settings.colors.${backgroundColor}`,
              )}
              onPress={() => navigation.navigate('Background')}
            />
            {appIcons.isSupported && (
              <NavigationRow
                icon="apps"
                title={t('settings.appIcon')}
                value={t(`settings.icons.${icon}`)}
                onPress={() => navigation.navigate('AppIcon')}
              />
            )}
          </RowCard>
        </Section>

        <Section title={t('settings.dialerSection')}>
          <RowCard>
            <OptionSettingRow
              name="keyboard"
              icon="dialpad"
              title={t('settings.keyboard')}
              options={[
                { value: 'full', label: t('settings.full') },
                { value: 'compact', label: t('settings.compact') },
              ]}
            />
            <OptionSettingRow
              name="oneHanded"
              icon="hand-back-right-outline"
              title={t('settings.oneHanded')}
              options={[
                { value: 'off', label: t('settings.off') },
                { value: 'left', label: t('settings.left') },
                { value: 'right', label: t('settings.right') },
              ]}
            />
            <OptionSettingRow
              name="candidateLabel"
              icon="format-list-numbered"
              title={t('settings.candidateLabel')}
              hint={t('settings.candidateLabelHint')}
              options={[
                { value: 'name', label: t('settings.byName') },
                { value: 'number', label: t('settings.byNumber') },
              ]}
            />
            <NavigationRow
              icon="lightning-bolt-outline"
              title={t('settings.quickDial')}
              onPress={() => navigation.navigate('QuickDial')}
            />
            <SwitchSettingRow name="hapticsEnabled" icon="vibrate" title={t('settings.haptics')} />
            <SwitchSettingRow
              name="showNotes"
              icon="note-text-outline"
              title={t('settings.showNotes')}
            />
          </RowCard>
        </Section>

        <Section title={t('settings.generalSection')}>
          <RowCard>
            <SwitchSettingRow
              name="ratingPromptEnabled"
              icon="star-outline"
              title={t('settings.ratingPrompt')}
              hint={t('settings.ratingPromptHint')}
            />
            <NavigationRow
              icon="information-outline"
              title={t('settings.about')}
              value={appHost.version}
              onPress={() => navigation.navigate('About')}
            />
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
