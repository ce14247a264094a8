import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { DialerScreen } from '../screens/dialer/DialerScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';
import { RecentsScreen } from '../screens/recents/RecentsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Dialer" component={DialerScreen} />
      <Tabs.Screen name="Recents" component={RecentsScreen} />
      <Tabs.Screen name="Contacts" component={ContactsScreen} />
      <Tabs.Screen name="Manage" component={ManageScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
