import { CallScreen } from '../screens/CallScreen';
import type { RootStack } from './routes';

export type CallRouteParams = { Call: undefined };

export function renderCallRoutes(Stack: RootStack) {
  return (
    <Stack.Screen name="Call" component={CallScreen} options={{ animation: 'slide_from_bottom' }} />
  );
}
