import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { createStylesHook } from '../components/theme/ThemeContext';
import { Touchable } from '../components/Touchable';
import { useTranslation } from '../components/TranslationContext';
import type { TranslationKey } from '../services/i18n/en';
import type { TabRoutes } from './routes';

interface TabAppearance {
  labelKey: TranslationKey;
  icon: IconName;
  selectedIcon: IconName;
}

const TAB_APPEARANCES: Record<keyof TabRoutes, TabAppearance> = {
  Dialer: { labelKey: 'tabs.dialer', icon: 'dialpad', selectedIcon: 'dialpad' },
  Recents: { labelKey: 'tabs.recents', icon: 'history', selectedIcon: 'history' },
  Contacts: {
    labelKey: 'tabs.contacts',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  Manage: { labelKey: 'tabs.manage', icon: 'tag-multiple-outline', selectedIcon: 'tag-multiple' },
  Settings: { labelKey: 'tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    // Lists listen to this event, and scroll to the top when their tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TAB_APPEARANCES[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: palette.accentContainer },
}));
