import type { GameName } from '../games/view';
import { GameInviteScreen } from '../screens/GameInviteScreen';
import { GameScreen } from '../screens/GameScreen';
import { NewGameScreen } from '../screens/NewGameScreen';
import type { RootStack } from './routes';

export type GameRouteParams = {
  NewGame: { roomId: string };
  GameInvite: { roomId: string; name: GameName };
  Game: { gameId: string };
};

export function renderGameRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="NewGame" component={NewGameScreen} />
      <Stack.Screen name="GameInvite" component={GameInviteScreen} />
      <Stack.Screen name="Game" component={GameScreen} />
    </>
  );
}
