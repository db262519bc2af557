import { MessageSearchScreen } from '../screens/MessageSearchScreen';
import type { RootStack } from './routes';

export type SearchRouteParams = {
  MessageSearch: { roomId: string };
};

export function renderSearchRoutes(Stack: RootStack) {
  return (
    <Stack.Screen
      name="MessageSearch"
      component={MessageSearchScreen}
      getId={({ params }) => params.roomId}
    />
  );
}
