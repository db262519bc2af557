import { useTranslation } from 'react-i18next';

import type { Game } from '../api/types';
import { ActionButtons } from '../cards/ActionButtons';
import { useErrorToast } from '../components/useErrorToast';
import { useCurrentUser } from '../state/useSession';
import { useGameAction } from './data/useGame';

type InvitationAction = 'accept' | 'decline' | 'cancel';

interface InvitationActionsProps {
  game: Game;
  onAccepted?: () => void;
}

function listInvitationActions(game: Game, userId: string): InvitationAction[] {
  if (game.status !== 'invited') return [];
  if (userId === game.opponentId) return ['decline', 'accept'];
  return userId === game.inviterId ? ['cancel'] : [];
}

/** The current user's answers to an open invitation. It renders nothing when there are none. */
export function InvitationActions({ game, onAccepted }: InvitationActionsProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const showError = useErrorToast();
  const { mutate, isPending, variables: pendingAction } = useGameAction(game.id);
  return (
    <ActionButtons
      actions={listInvitationActions(game, userId).map(action => ({
        label: t(`games.actions.${action}`),
        variant: action === 'accept' ? 'primary' : 'secondary',
        loading: isPending && action === pendingAction,
        disabled: isPending && action !== pendingAction,
        onPress: () =>
          mutate(action, {
            onSuccess: action === 'accept' ? onAccepted : undefined,
            onError: showError,
          }),
      }))}
    />
  );
}
