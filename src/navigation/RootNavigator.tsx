import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { CallLayout } from '../calls/CallLayout';
import { EditNameScreen } from '../screens/EditNameScreen';
import { LinkPhoneScreen } from '../screens/LinkPhoneScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { RecoverScreen } from '../screens/RecoverScreen';
import { RecoverySentScreen } from '../screens/RecoverySentScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SmsCodeScreen } from '../screens/SmsCodeScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useTheme } from '../theme';
import { renderCallRoutes } from './callRoutes';
import { renderChatRoutes } from './chatRoutes';
import { renderGameRoutes } from './gameRoutes';
import { renderMediaRoutes } from './mediaRoutes';
import { createNavigationTheme } from './navigationTheme';
import { renderRoomToolRoutes } from './roomToolRoutes';
import { Stack } from './routes';
import { renderSafetyRoutes } from './safetyRoutes';
import { renderSearchRoutes } from './searchRoutes';
import { TabNavigator } from './TabNavigator';
import { useAccountStage, type AccountStage } from './useAccountStage';
import { renderWorkRoutes } from './workRoutes';

/** `navigationKey` closes these screens when a session starts or ends. */
function renderRecoveryRoutes(navigationKey: string): ReactNode {
  return (
    <Stack.Group navigationKey={navigationKey}>
      <Stack.Screen name="Recover" component={RecoverScreen} />
      <Stack.Screen name="RecoverySent" component={RecoverySentScreen} />
    </Stack.Group>
  );
}

/** The first screen of a stage is the one it opens on, which makes onboarding resumable. */
function renderRoutes(stage: AccountStage): ReactNode {
  switch (stage) {
    case 'signedOut':
      return (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          {renderRecoveryRoutes('signedOut')}
        </>
      );
    case 'needsEmail':
    case 'needsPhone':
      return (
        <>
          {stage === 'needsEmail' && (
            <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          )}
          <Stack.Screen name="LinkPhone" component={LinkPhoneScreen} />
          <Stack.Screen name="SmsCode" component={SmsCodeScreen} />
          {renderRecoveryRoutes('onboarding')}
        </>
      );
    case 'needsName':
      return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
    case 'signedIn':
      return (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          {renderChatRoutes(Stack)}
          {renderMediaRoutes(Stack)}
          {renderWorkRoutes(Stack)}
          {renderRoomToolRoutes(Stack)}
          {renderSafetyRoutes(Stack)}
          {renderSearchRoutes(Stack)}
          {renderGameRoutes(Stack)}
          {renderCallRoutes(Stack)}
        </>
      );
  }
}

export function RootNavigator() {
  const theme = useTheme();
  const stage = useAccountStage();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <CallLayout>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {renderRoutes(stage)}
        </Stack.Navigator>
      </CallLayout>
    </NavigationContainer>
  );
}
