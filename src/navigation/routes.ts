import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ChatRouteParams } from './chatRoutes';

export type TabParams = {
  Chats: undefined;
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

export type RootStackParams = AccountRouteParams & ChatRouteParams;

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
