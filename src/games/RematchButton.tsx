import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import type { Game } from '../api/types';
import { Button } from '../components/Button';
import { useErrorToast } from '../components/useErrorToast';
import { useCurrentUser } from '../state/useSession';
import { useGame, useRematch } from './data/useGame';
import { getViewerStatus } from './gameStatus';

interface RematchButtonProps {
  game: Game;
  onOpenGame: (gameId: string) => void;
}

/** One request offers, accepts or returns the rematch, so only the label follows its state. */
export function RematchButton(props: RematchButtonProps) {
  const { rematchId } = props.game;
  return rematchId ? (
    <ExistingRematchButton {...props} rematchId={rematchId} />
  ) : (
    <RequestButton {...props} action="action" />
  );
}

function ExistingRematchButton({
  rematchId,
  ...props
}: RematchButtonProps & { rematchId: string }) {
  const userId = useCurrentUser().id;
  const rematch = useGame(rematchId).data?.game;
  return <RequestButton {...props} action={getRematchAction(rematch, userId)} />;
}

function getRematchAction(rematch: Game | undefined, userId: string) {
  if (!rematch || rematch.status === 'declined' || rematch.status === 'cancelled') return 'action';
  return getViewerStatus(rematch, userId).kind === 'invited' ? 'accept' : 'open';
}

interface RequestButtonProps extends RematchButtonProps {
  action: ReturnType<typeof getRematchAction>;
}

function RequestButton({ game, onOpenGame, action }: RequestButtonProps) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const rematch = useRematch(game.id);
  return (
    <Button
      icon={RotateCcw}
      label={t(`games.rematch.${action}`)}
      loading={rematch.isPending}
      onPress={() => {
        rematch.mutateAsync().then(session => onOpenGame(session.game.id), showError);
      }}
    />
  );
}
