import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { useGame } from '../games/data/useGame';
import { GameErrorState } from '../games/GameErrorState';
import { GameHeader } from '../games/GameHeader';
import { GameResult } from '../games/GameResult';
import { GameSkeleton } from '../games/GameSkeleton';
import { InvitationPanel } from '../games/InvitationPanel';
import { PlayArea } from '../games/PlayArea';
import type { RootScreenProps } from '../navigation/routes';

export function GameScreen({ navigation, route }: RootScreenProps<'Game'>) {
  const { t } = useTranslation();
  const { data: session, error, refetch } = useGame(route.params.gameId);

  if (!session) {
    return (
      <Screen>
        <ScreenHeader title={t('games.label')} onBack={() => navigation.goBack()} />
        {error ? <GameErrorState error={error} onRetry={refetch} /> : <GameSkeleton />}
      </Screen>
    );
  }

  const { game, view, version } = session;
  return (
    <Screen key={game.id}>
      <GameHeader game={game} />
      <ConnectionBanners />
      {view ? (
        <PlayArea game={game} view={view} version={version} />
      ) : (
        <InvitationPanel game={game} />
      )}
      {view?.outcome && (
        <GameResult
          game={game}
          outcome={view.outcome}
          onOpenGame={gameId => navigation.setParams({ gameId })}
        />
      )}
    </Screen>
  );
}
