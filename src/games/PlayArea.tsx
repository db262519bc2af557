import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Game } from '../api/types';
import { Banner } from '../components/Banner';
import { useErrorToast } from '../components/useErrorToast';
import { useIsOffline } from '../realtime/useIsOffline';
import { spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';
import { GameBoard } from './boards/GameBoard';
import { useGameMove } from './data/useGame';
import { getOtherPlayerId } from './gameStatus';
import { PlayerCard } from './PlayerCard';
import { useBoardMetrics } from './useBoardMetrics';
import type { GameName, GameView } from './view';

/** These boards leave no room for a player card below them on any phone. */
const TALL_GAMES: GameName[] = ['battleship'];

interface PlayAreaProps {
  game: Game;
  view: GameView;
  version: number;
}

/** The board and both players' cards. */
export function PlayArea({ game, view, version }: PlayAreaProps) {
  const { t } = useTranslation();
  const { currentUserId, getName } = useUserNames();
  const { margin, boardWidth, isWindowShort } = useBoardMetrics();
  const showError = useErrorToast();
  const moving = useGameMove(game.id);
  const otherPlayerId = getOtherPlayerId(game, currentUserId);
  const isOffline = useIsOffline();
  const isBlocked = useIsBlocked(otherPlayerId);
  const isCompact = isWindowShort || TALL_GAMES.includes(game.name);
  const cardProps = { game, view, isCompact };
  const ownCard = <PlayerCard {...cardProps} userId={currentUserId} isSending={moving.isPending} />;
  const otherCard = <PlayerCard {...cardProps} userId={otherPlayerId} />;

  return (
    <>
      {isBlocked && game.status === 'playing' && (
        <Banner icon={Ban} message={t('games.blocked', { name: getName(otherPlayerId) })} />
      )}
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}>
        <View style={[styles.column, isCompact && styles.compact, { maxWidth: boardWidth }]}>
          {isCompact ? (
            <View style={styles.cardRow}>
              {ownCard}
              {otherCard}
            </View>
          ) : (
            otherCard
          )}
          <GameBoard
            game={game.name}
            variant={game.variant}
            view={view}
            player={view.viewer}
            disabled={moving.isPending || isOffline || isBlocked}
            onMove={move => moving.mutate({ version, move }, { onError: showError })}
          />
          {!isCompact && ownCard}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  column: { width: '100%', gap: spacing.md },
  compact: { gap: spacing.sm },
  cardRow: { flexDirection: 'row', gap: spacing.sm },
});
