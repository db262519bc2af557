import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../api/types';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { getGameTitle } from './boards/gameTexts';
import { GameDrawing } from './drawings/GameDrawing';
import { describeGameStatus, getOtherPlayerId } from './gameStatus';
import { InvitationActions } from './InvitationActions';

interface GameCardProps {
  game: Game;
  /** The time and delivery state of the card's message. */
  status: ReactNode;
}

/** The inside of a game's bubble. Every member sees it, and only its players get buttons. */
export function GameCard({ game, status }: GameCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userNames = useUserNames();
  const { kind, text, color } = describeGameStatus(game, userNames, t);
  const isPlayer = game.playerIds.includes(userNames.currentUserId);
  const firstId = isPlayer ? userNames.currentUserId : game.inviterId;
  const hasBoard = game.status === 'playing' || game.status === 'finished';

  // The user may have moved to another screen during a slow acceptance.
  function openBoard() {
    if (navigation.isFocused()) navigation.navigate('Game', { gameId: game.id });
  }

  return (
    <View testID="game-card" style={styles.card}>
      <View accessible style={styles.summary}>
        <GameDrawing game={game.name} variant={game.variant} />
        <View style={styles.texts}>
          <Text variant="lead" weight="semiBold">
            {getGameTitle(game.name, game.variant, t)}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {t('games.players', {
              first: userNames.getName(firstId),
              second: userNames.getName(getOtherPlayerId(game, firstId)),
            })}
          </Text>
          <Text variant="secondary" weight="semiBold" color={color} numberOfLines={2}>
            {text}
          </Text>
        </View>
      </View>
      <InvitationActions game={game} onAccepted={openBoard} />
      {hasBoard && isPlayer && (
        <Button
          label={t(kind === 'ownTurn' ? 'games.actions.play' : 'games.actions.viewBoard')}
          variant={kind === 'ownTurn' ? 'primary' : 'secondary'}
          onPress={openBoard}
        />
      )}
      {status}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
