import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing } from '../theme';
import { GameDrawing } from './drawings/GameDrawing';
import type { GameName } from './view';

const DRAWING_SIZE = 88;

interface GameTileProps {
  game: GameName;
  onPress: () => void;
}

/** One of two tiles in a row of the picker. */
export function GameTile({ game, onPress }: GameTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`boards.games.${game}`);
  const tagline = t(`games.taglines.${game}`);
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${tagline}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <GameDrawing game={game} size={DRAWING_SIZE} />
      <Text weight="semiBold" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {tagline}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
  title: { marginTop: spacing.sm },
}));
