import type { QueuedMessage } from '../outbox/entries';
import { HandoverStepScreen } from '../screens/HandoverStepScreen';
import { NewApprovalScreen } from '../screens/NewApprovalScreen';
import { NewHandoverScreen } from '../screens/NewHandoverScreen';
import { RecordsScreen } from '../screens/RecordsScreen';
import type { RootStack } from './routes';

interface CardFormParams {
  roomId: string;
  refusedCard?: QueuedMessage;
}

export type WorkRouteParams = {
  NewHandover: CardFormParams;
  HandoverStep: {
    roomId: string;
    messageId: string;
    title: string;
    action: 'decline' | 'complete';
  };
  NewApproval: CardFormParams;
  Records: { roomId: string };
};

export function renderWorkRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="NewHandover" component={NewHandoverScreen} />
      <Stack.Screen name="HandoverStep" component={HandoverStepScreen} />
      <Stack.Screen name="NewApproval" component={NewApprovalScreen} />
      <Stack.Screen name="Records" component={RecordsScreen} />
    </>
  );
}
