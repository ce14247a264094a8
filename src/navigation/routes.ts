import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CallsRoutes } from './callsRoutes';
import type { CardScanRoutes } from './cardScanRoutes';
import type { ContactRoutes } from './contactRoutes';
import type { DuplicatesRoutes } from './duplicatesRoutes';
import type { GroupRoutes } from './groupRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { TaggingRoutes } from './taggingRoutes';
import type { TransferRoutes } from './transferRoutes';

export type TabRoutes = {
  Dialer: undefined;
  Recents: undefined;
  Contacts: undefined;
  Manage: undefined;
  Settings: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & CallsRoutes &
  CardScanRoutes &
  ContactRoutes &
  DuplicatesRoutes &
  GroupRoutes &
  SettingsRoutes &
  TaggingRoutes &
  TransferRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()`.
    interface RootParamList extends StackRoutes {}
  }
}
