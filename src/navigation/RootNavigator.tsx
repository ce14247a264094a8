import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { usePalette } from '../components/theme/ThemeContext';
import { useTranslation } from '../components/TranslationContext';
import { JobProgressSheet } from '../screens/shared/JobProgressSheet';
import { ResumePrompt } from '../screens/tagging/ResumePrompt';
import { renderCallsRoutes } from './callsRoutes';
import { renderCardScanRoutes } from './cardScanRoutes';
import { renderContactRoutes } from './contactRoutes';
import { renderDuplicatesRoutes } from './duplicatesRoutes';
import { renderGroupRoutes } from './groupRoutes';
import { renderSettingsRoutes } from './settingsRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { renderTaggingRoutes } from './taggingRoutes';
import { renderTransferRoutes } from './transferRoutes';

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const theme = useMemo(() => {
    const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  }, [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderCallsRoutes()}
        {renderCardScanRoutes()}
        {renderContactRoutes()}
        {renderDuplicatesRoutes()}
        {renderGroupRoutes()}
        {renderSettingsRoutes()}
        {renderTaggingRoutes()}
        {renderTransferRoutes()}
      </Stack.Navigator>
      <ResumePrompt />
      <JobProgressSheet />
    </NavigationContainer>
  );
}
