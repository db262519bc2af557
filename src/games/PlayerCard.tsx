import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Game } from '../api/types';
import { Text } from '../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Avatar } from '../users/Avatar';
import { useUserNames } from '../users/useUserNames';
import { getSideName } from './boards/gameTexts';
import { SideSwatch } from './boards/SideSwatch';
import { getPlayerStatusKey, isFleetPlacement } from './playerStatus';
import type { GameView } from './view';

const AVATAR_SIZE = 40;

interface PlayerCardProps {
  game: Game;
  view: GameView;
  userId: string;
  /** Shares a row with the other player's card, without an avatar. */
  isCompact: boolean;
  isSending?: boolean;
}

/** A player's name, side, score and whether it is their turn. */
export function PlayerCard({ game, view, userId, isCompact, isSending }: PlayerCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { profiles, getName } = useUserNames();
  const profile = profiles[userId];
  const name = getName(userId);
  const player = game.playerIds.indexOf(userId);
  const sideName = getSideName(game.name, player, t);
  const statusKey = isSending
    ? 'games.player.sending'
    : getPlayerStatusKey(game.name, view, player);
  const status = statusKey && t(statusKey);
  const score = isFleetPlacement(game.name, view) ? undefined : view.scores?.[player];
  const scoreLabel = score !== undefined && t('games.player.score', { score });
  const isActive = view.activePlayers.includes(player);
  const isWinner = view.outcome?.winner === player;
  const idleColor = isWinner ? 'success' : 'textMuted';

  return (
    <View
      accessible
      role="status"
      aria-live={player === view.viewer ? 'polite' : 'off'}
      aria-label={[name, sideName, status, scoreLabel].filter(Boolean).join(', ')}
      style={[
        styles.card,
        isCompact && styles.compact,
        isActive && styles.active,
        isWinner && styles.winner,
      ]}
    >
      {!isCompact && (
        <Avatar
          id={userId}
          name={profile?.displayName ?? name}
          photoId={profile?.avatarId}
          size={AVATAR_SIZE}
        />
      )}
      <View style={styles.texts}>
        <Text variant={isCompact ? 'secondary' : 'body'} weight="semiBold" numberOfLines={1}>
          {name}
        </Text>
        <View style={styles.side}>
          <SideSwatch
            game={game.name}
            variant={game.variant}
            player={player}
            size={sizes.smallIcon}
          />
          <Text
            variant={isCompact ? 'caption' : 'secondary'}
            weight={isActive ? 'semiBold' : 'regular'}
            color={isActive ? 'accent' : idleColor}
            numberOfLines={1}
            style={styles.texts}
          >
            {status ?? sideName}
          </Text>
        </View>
      </View>
      {score !== undefined && <Text variant={isCompact ? 'heading' : 'title'}>{score}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compact: { flex: 1, gap: spacing.xs, paddingRight: spacing.md, paddingVertical: spacing.xs },
  active: { borderColor: colors.accent },
  winner: { borderColor: colors.success },
  texts: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
