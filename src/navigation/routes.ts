import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CallRouteParams } from './callRoutes';
import type { ChatRouteParams } from './chatRoutes';
import type { GameRouteParams } from './gameRoutes';
import type { MediaRouteParams } from './mediaRoutes';
import type { RoomToolRouteParams } from './roomToolRoutes';
import type { SafetyRouteParams } from './safetyRoutes';
import type { SearchRouteParams } from './searchRoutes';
import type { WorkRouteParams } from './workRoutes';

export type TabParams = {
  Chats: undefined;
  Tasks: undefined;
  Contacts: undefined;
  Settings: undefined;
};

type AccountRouteParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email: string } | undefined;
  Recover: { email: string } | undefined;
  RecoverySent: { email: string };
  VerifyEmail: undefined;
  LinkPhone: undefined;
  SmsCode: { phone: string; sentAtMs: number };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditName: undefined;
};

export type RootStackParams = AccountRouteParams &
  ChatRouteParams &
  SearchRouteParams &
  GameRouteParams &
  CallRouteParams &
  MediaRouteParams &
  WorkRouteParams &
  RoomToolRouteParams &
  SafetyRouteParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export const Stack = createNativeStackNavigator<RootStackParams>();

export type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging
  interface RootNavigator extends RootStack {}
}
