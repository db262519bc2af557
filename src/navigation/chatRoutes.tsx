import type { Message } from '../api/types';
import { AddContactScreen } from '../screens/AddContactScreen';
import { AddMembersScreen } from '../screens/AddMembersScreen';
import { ForwardScreen } from '../screens/ForwardScreen';
import { NameGroupScreen } from '../screens/NameGroupScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { NewGroupScreen } from '../screens/NewGroupScreen';
import { RenameGroupScreen } from '../screens/RenameGroupScreen';
import { RoomInfoScreen } from '../screens/RoomInfoScreen';
import { RoomScreen } from '../screens/RoomScreen';
import type { RootStack } from './routes';

export type ChatRouteParams = {
  AddContact: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  NameGroup: { memberIds: string[] };
  /** A search result opens above the room and its search, so that Back returns to each. */
  Room: { roomId: string; seq?: number; isSearchResult?: boolean };
  Forward: { message: Message };
  RoomInfo: { roomId: string };
  AddMembers: { roomId: string };
  RenameGroup: { roomId: string; name: string };
};

export function renderChatRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="AddContact" component={AddContactScreen} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="NameGroup" component={NameGroupScreen} />
      <Stack.Screen
        name="Room"
        component={RoomScreen}
        getId={({ params }) => (params.isSearchResult ? `${params.roomId}/search` : params.roomId)}
      />
      <Stack.Screen name="Forward" component={ForwardScreen} />
      <Stack.Screen name="RoomInfo" component={RoomInfoScreen} />
      <Stack.Screen name="AddMembers" component={AddMembersScreen} />
      <Stack.Screen name="RenameGroup" component={RenameGroupScreen} />
    </>
  );
}
