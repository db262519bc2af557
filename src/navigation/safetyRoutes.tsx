import type { SafetyTarget } from '../safety/safetyTarget';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { ChangePhoneScreen } from '../screens/ChangePhoneScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { GroupInviteScreen } from '../screens/GroupInviteScreen';
import { JoinGroupScreen } from '../screens/JoinGroupScreen';
import { LinkDesktopScreen } from '../screens/LinkDesktopScreen';
import { PersonalCodeScreen } from '../screens/PersonalCodeScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ScannedContactScreen } from '../screens/ScannedContactScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import type { RootStack } from './routes';

export type SafetyRouteParams = {
  Report: SafetyTarget;
  BlockedUsers: undefined;
  Devices: undefined;
  ChangePassword: undefined;
  ChangePhone: undefined;
  DeleteAccount: undefined;
  /** `purpose` selects the instructions. Every kind of code is accepted. */
  Scanner: { purpose: 'desktop' } | undefined;
  LinkDesktop: { code: string };
  PersonalCode: undefined;
  ScannedContact: { code: string };
  GroupInvite: { roomId: string };
  JoinGroup: { code: string };
};

export function renderSafetyRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="LinkDesktop" component={LinkDesktopScreen} />
      <Stack.Screen name="PersonalCode" component={PersonalCodeScreen} />
      <Stack.Screen name="GroupInvite" component={GroupInviteScreen} />
      <Stack.Screen
        name="ScannedContact"
        component={ScannedContactScreen}
        getId={({ params }) => params.code}
      />
      <Stack.Screen
        name="JoinGroup"
        component={JoinGroupScreen}
        getId={({ params }) => params.code}
      />
    </>
  );
}
